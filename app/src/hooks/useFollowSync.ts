import { focusManager, onlineManager } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import type { LedgerStore } from '../services/follows/ledgerStore'
import { createRetrier } from '../services/follows/retrier'
import { followServer } from '../services/follows/server'
import { syncFollows } from '../services/follows/sync'
import { pushGateway } from '../services/push'
import type { Permission } from '../services/push/gateway'
import { useSettings } from './useSettings'

interface FollowSync {
  /** Whether the latest attempt failed. Another is then on its way. */
  hasFailed: boolean
  syncNow(): void
}

/** Syncs at start, when a setting changes, on reconnecting and on returning to the app. */
export function useFollowSync(
  store: LedgerStore,
  permission: Permission | null,
): FollowSync {
  const { notificationsEnabled, dataSaver, timeFormat } = useSettings()
  const [hasFailed, setHasFailed] = useState(false)
  const [retrier] = useState(() => createRetrier((ok) => setHasFailed(!ok)))

  useEffect(() => {
    if (permission === null) return
    retrier.start(async () =>
      syncFollows(store, followServer, {
        pushToken:
          permission === 'granted' ? await pushGateway.getToken() : null,
        notificationsEnabled,
        dataSaver,
        timeFormat,
      }),
    )
    return retrier.stop
  }, [retrier, store, permission, notificationsEnabled, dataSaver, timeFormat])

  useEffect(() => {
    const wakeIf = (isBack: boolean): void => {
      if (isBack) retrier.wake()
    }
    const stops = [
      onlineManager.subscribe(wakeIf),
      focusManager.subscribe(wakeIf),
    ]
    return () => stops.forEach((stop) => stop())
  }, [retrier])

  return { hasFailed, syncNow: retrier.wake }
}
