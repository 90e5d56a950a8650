import type { ReactNode } from 'react'

export function FollowsProvider({
  children,
}: {
  children: ReactNode
}): ReactNode {
  return children
}

export function useFollows(): {
  isFollowing(targetType: 'team' | 'league', targetId: string): boolean
} {
  return { isFollowing: () => false }
}
