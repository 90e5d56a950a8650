import type { MatchView } from '@lmt/core/api/matches'
import type { Cast } from '@lmt/core/model/cast'
import type { LiveMatch } from '@lmt/core/model/live'
import type { League, Series } from '@lmt/core/model/series'
import { matchView } from '@lmt/core/views/match'
import sumBy from 'lodash/sumBy'
import type { HeldMatch } from './heldMatch'

/** What is on at one moment. A change makes a new board, so a board can key a cache. */
export interface Board {
  /** Those that are scheduled, live or just over, by id. */
  matches: ReadonlyMap<string, HeldMatch>
  casts: ReadonlyMap<string, Cast[]>
  featured: League | null
}

export const EMPTY_BOARD: Board = {
  matches: new Map(),
  casts: new Map(),
  featured: null,
}

export const castsOf = (board: Board, matchId: string): Cast[] =>
  board.casts.get(matchId) ?? []

/** A stored series with today's featured flag and audience. */
function asListed(board: Board, series: Series): LiveMatch {
  const isFeatured = series.league.id === board.featured?.id
  const casts = castsOf(board, series.id).filter(
    ({ matchedBy }) => matchedBy === 'teams',
  )
  const running = series.games.filter(({ status }) => status !== 'finished')
  return {
    series: { ...series, league: { ...series.league, isFeatured } },
    viewers: sumBy(casts, 'viewers') + sumBy(running, 'spectators'),
  }
}

export function viewOf(board: Board, stored: Series): MatchView {
  const { series, viewers } = asListed(board, stored)
  const streamIds = castsOf(board, series.id).map(({ channel }) => channel)
  return matchView(series, viewers, streamIds)
}

/** The most watched first. The order is total, so that every backend gives the same list. */
export const liveMatches = (board: Board): LiveMatch[] =>
  [...board.matches.values()]
    .filter(({ state }) => state.series.status === 'live')
    .map(({ state }) => asListed(board, state.series))
    .sort(
      (a, b) => b.viewers - a.viewers || (a.series.id < b.series.id ? -1 : 1),
    )

/** Matches that are live, or whose last game ended after a time. */
export const seriesOnAir = (board: Board, endedAfter: number): Series[] =>
  [...board.matches.values()]
    .filter(
      ({ state: { series, time } }) =>
        series.status === 'live' ||
        (series.status === 'finished' &&
          (series.games.at(-1)?.endedAt ?? time) > endedAfter),
    )
    .map(({ state }) => state.series)
