import { onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { backendReach } from '../services/connection'

const isOnline = (): boolean => onlineManager.isOnline()
const isLost = (): boolean => backendReach.get() === 'lost'

/** The phone has no network, or the network has no way to the backend. */
export function useOffline(): boolean {
  const hasNetwork = useSyncExternalStore(onlineManager.subscribe, isOnline)
  return useSyncExternalStore(backendReach.subscribe, isLost) || !hasNetwork
}
