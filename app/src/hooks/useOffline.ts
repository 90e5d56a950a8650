import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { unreachable } from '../services/connection'

const isOnline = (): boolean => onlineManager.isOnline()

/** The phone has no network, or the network has no way to the backend. */
export function useOffline(): boolean {
  const hasNetwork = useSyncExternalStore(onlineManager.subscribe, isOnline)
  const isUnreachable = useSyncExternalStore(
    unreachable.subscribe,
    unreachable.get,
  )
  return !hasNetwork || isUnreachable
}
