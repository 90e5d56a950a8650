import { MINUTE_MS } from '@lmt/core/time'
import { focusManager, notifyManager, QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'
import './connection'

const KEEP_UNUSED_MS = 30 * MINUTE_MS

// A reply is drawn in the task that brought it, not after a timer.
notifyManager.setScheduler(queueMicrotask)

// Polling stops whenever the app is out of focus.
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state !== 'background'),
  )
  return () => subscription.remove()
})

// A failed request keeps the data that is held, and the next tick is its retry.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, gcTime: KEEP_UNUSED_MS } },
})
