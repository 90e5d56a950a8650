import type { LiveMatch } from '@lmt/core/model/live'
import partition from 'lodash/partition'
import sortBy from 'lodash/sortBy'
import { isFollowedMatch, type IsFollowing } from './followedMatch'

export interface LiveRow extends LiveMatch {
  isFollowed: boolean
}

/** Followed matches first, then by viewers. Amateur lobbies that the fan does not follow are set apart. */
export function orderLiveMatches(
  matches: LiveMatch[],
  isFollowing: IsFollowing,
): { main: LiveRow[]; amateur: LiveRow[] } {
  const rows = matches.map((match) => ({
    ...match,
    isFollowed: isFollowedMatch(match.series, isFollowing),
  }))
  const [amateur, main] = partition(
    sortBy(rows, [(row) => !row.isFollowed, (row) => -row.viewers]),
    ({ isFollowed, series: { league } }) =>
      !isFollowed && !league.isFeatured && league.tier === 'amateur',
  )
  return { main, amateur }
}
