import NetInfo from '@react-native-community/netinfo'
import { onlineManager } from '@tanstack/react-query'
import { backendUrl } from './backendUrl'
import { createSignal } from './signal'

/** Whether the last request found no way to the backend. */
export const unreachable = createSignal(false)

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
