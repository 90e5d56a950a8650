import { useQuery } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { api } from '../services/api'
import { unreachable } from '../services/connection'
import { usePollInterval } from './usePollInterval'

/** While the backend is unreachable, looks for its return: the screen on show may not be polling. */
export function useReconnect(): void {
  useQuery({
    queryKey: ['reconnect'],
    queryFn: async ({ client }) => {
      await api.head('/health')
      void client.refetchQueries(
        { type: 'active', stale: true },
        { cancelRefetch: false },
      )
      return null
    },
    enabled: useSyncExternalStore(unreachable.subscribe, unreachable.get),
    refetchInterval: usePollInterval('match'),
    meta: { transient: true },
  })
}
