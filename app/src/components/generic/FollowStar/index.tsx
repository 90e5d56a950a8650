import type { League, Team } from '@lmt/core/model/series'
import type { ReactNode } from 'react'

export function FollowStar(_props: {
  targetType: 'team' | 'league'
  target: League | Team
}): ReactNode {
  return null
}
