import type { TargetType } from '@lmt/core/model/follow'
import type { Series } from '@lmt/core/model/series'

export type IsFollowing = (targetType: TargetType, targetId: string) => boolean

/** Whether the fan follows the match's league or either of its teams. */
export const isFollowedMatch = (
  { league, teamA, teamB }: Pick<Series, 'league' | 'teamA' | 'teamB'>,
  isFollowing: IsFollowing,
): boolean =>
  isFollowing('league', league.id) ||
  [teamA, teamB].some((team) => team && isFollowing('team', team.id))
