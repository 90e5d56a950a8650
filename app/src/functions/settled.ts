import { MINUTE_MS } from '@lmt/core/time'
import { LONGEST_CAST_DELAY_MS } from '@lmt/core/model/cast'
import type { MatchState } from '@lmt/core/model/match'
import type { Series } from '@lmt/core/model/series'

const WINNER_WAIT_MS = 90 * MINUTE_MS

/** Whether nothing more will be learned of a match, so that it needs no polling. */
export function isSettled({ status, games }: Series, now: number): boolean {
  if (status === 'scheduled' || status === 'live') return false
  return games.every(
    (game) => game.winner !== null || now - game.updatedAt > WINNER_WAIT_MS,
  )
}

/** A settled match is not polled, so the casts that were cached with it must lapse by themselves. */
export const mayHaveCasts = (
  { series, time }: MatchState,
  now: number,
): boolean => !isSettled(series, now) || now - time < LONGEST_CAST_DELAY_MS
