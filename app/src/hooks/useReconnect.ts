import { useQuery } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { api } from '../services/api'
import { backendReach } from '../services/connection'
import { usePollInterval } from './usePollInterval'

const isUnreached = (): boolean => backendReach.get() !== 'reached'

/** After a failed request, probes the backend until it answers: the screen on show may not be polling. */
export function useReconnect(): void {
  const intervalMs = usePollInterval('match')
  useQuery({
    queryKey: ['reconnect'],
    queryFn: async ({ client }) => {
      await api.head('/health').finally(() => {
        if (isUnreached()) backendReach.set('lost')
      })
      void client.refetchQueries(
        { type: 'active', stale: true },
        { cancelRefetch: false },
      )
      return null
    },
    enabled: useSyncExternalStore(backendReach.subscribe, isUnreached),
    // Where only one route fails, the probe and its retry must not chase each other.
    staleTime: intervalMs,
    refetchInterval: intervalMs,
    meta: { transient: true },
  })
}
