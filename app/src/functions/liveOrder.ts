import type { LiveMatch } from '@lmt/core/model/live'
import partition from 'lodash/partition'
import sortBy from 'lodash/sortBy'

export interface LiveRow extends LiveMatch {
  isFollowed: boolean
}

type IsFollowing = (targetType: 'team' | 'league', targetId: string) => boolean

/** Followed matches first, then by viewers. Amateur lobbies that the fan does not follow are set apart. */
export function orderLiveMatches(
  matches: LiveMatch[],
  isFollowing: IsFollowing,
): { main: LiveRow[]; amateur: LiveRow[] } {
  const rows = matches.map((match) => {
    const { league, teamA, teamB } = match.series
    const isFollowed =
      isFollowing('league', league.id) ||
      [teamA, teamB].some((team) => team && isFollowing('team', team.id))
    return { ...match, isFollowed }
  })
  const [amateur, main] = partition(
    sortBy(rows, [(row) => !row.isFollowed, (row) => -row.viewers]),
    ({ isFollowed, series: { league } }) =>
      !isFollowed && !league.isFeatured && league.tier === 'amateur',
  )
  return { main, amateur }
}
