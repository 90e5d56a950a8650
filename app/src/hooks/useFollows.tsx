import {
  MAX_FOLLOWS,
  type Target,
  type TargetType,
} from '@lmt/core/model/follow'
import type { League, Team } from '@lmt/core/model/series'
import {
  createContext,
  use,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react'
import {
  dropFollow,
  keyOf,
  putFollow,
  type Edit,
  type Follow,
} from '../services/follows/ledger'
import { LedgerStore } from '../services/follows/ledgerStore'
import type { Permission } from '../services/push/gateway'
import { useFollowSync } from './useFollowSync'
import { usePushPermission } from './usePushPermission'
import { useSettings } from './useSettings'

interface FollowsValue {
  /** Oldest first. */
  follows: Follow[]
  storage: 'loading' | 'ready' | 'failed'
  /** The server could not be told of a change that bears on alerts. */
  isPendingSync: boolean
  permission: Permission | null
  requestPermission(): Promise<Permission>
  isFollowing(targetType: TargetType, targetId: string): boolean
  /** False when the list is full. */
  follow(targetType: TargetType, target: League | Team): boolean
  unfollow(target: Target): void
  setNotify(follow: Follow, notify: boolean): void
}

const FollowsContext = createContext<FollowsValue | null>(null)

export function FollowsProvider({
  children,
}: {
  children: ReactNode
}): ReactNode {
  const [store] = useState(() => new LedgerStore())
  const { ledger, storage } = useSyncExternalStore(
    store.state.subscribe,
    store.state.get,
  )
  const { notificationsEnabled } = useSettings()
  const { permission, requestPermission } = usePushPermission()
  const { hasFailed, syncNow } = useFollowSync(store, permission)
  useEffect(() => void store.save(), [store])

  const { follows, pending, serverSends } = ledger
  const wantsPushes = notificationsEnabled && permission === 'granted'
  const isBehind =
    pending.length > 0 || (follows.length > 0 && serverSends !== wantsPushes)

  const keys = new Set(follows.map(keyOf))
  const apply = (edit: Edit): void => void store.edit(edit).then(syncNow)

  const value: FollowsValue = {
    follows,
    storage,
    isPendingSync: hasFailed && isBehind,
    permission,
    requestPermission,
    isFollowing: (targetType, targetId) =>
      keys.has(keyOf({ targetType, targetId })),
    follow(targetType, target) {
      if (follows.length >= MAX_FOLLOWS) return false
      apply(
        putFollow({
          targetType,
          targetId: target.id,
          name: target.name,
          ...('tag' in target && { tag: target.tag, logoUrl: target.logoUrl }),
          notify: true,
          createdAt: new Date().toISOString(),
        }),
      )
      if (notificationsEnabled && !wantsPushes) void requestPermission()
      return true
    },
    unfollow: (target) => apply(dropFollow(target)),
    setNotify: (follow, notify) => apply(putFollow({ ...follow, notify })),
  }

  return <FollowsContext value={value}>{children}</FollowsContext>
}

export const useFollows = (): FollowsValue =>
  use(FollowsContext) as FollowsValue
