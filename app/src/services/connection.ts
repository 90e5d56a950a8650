import NetInfo from '@react-native-community/netinfo'
import { onlineManager } from '@tanstack/react-query'
import { backendUrl } from './backendUrl'
import { createSignal } from './signal'

/** Mobile data drops single requests, so one failure only raises a doubt, which a probe settles. */
export const backendReach = createSignal<'reached' | 'doubted' | 'lost'>(
  'reached',
)

// Our own polls show whether the backend answers, so the library's probe would only cost data.
NetInfo.configure({
  reachabilityUrl: backendUrl('/health'),
  reachabilityShouldRun: () => false,
})

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) =>
    setOnline(isConnected !== false),
  ),
)
