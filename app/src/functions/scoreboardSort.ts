import type { Player } from '@lmt/core/model/game'
import { SIDES } from '@lmt/core/model/series'
import orderBy from 'lodash/orderBy'

export const STATS = [
  'kills',
  'deaths',
  'assists',
  'lastHits',
  'denies',
  'netWorth',
  'gpm',
  'xpm',
  'level',
] as const
export type Stat = (typeof STATS)[number]

export interface Sort {
  column: Stat | 'team'
  order: 'desc' | 'asc'
}

export const BY_TEAM: Sort = { column: 'team', order: 'desc' }

/** A new column starts with the highest; the same one again reverses. */
export const sortAfterTap = (sort: Sort, column: Sort['column']): Sort => ({
  column,
  order: sort.column === column && sort.order === 'desc' ? 'asc' : 'desc',
})

/** Ties fall to side and then slot, in either direction. */
export function sortPlayers(
  players: Player[],
  { column, order }: Sort,
): Player[] {
  const sideOf = (player: Player): number => SIDES.indexOf(player.side)
  const valueOf = (player: Player): number =>
    column === 'team' ? -sideOf(player) : player[column]
  return orderBy(players, [valueOf, sideOf, 'slot'], [order, 'asc', 'asc'])
}
