import { stateAt, type Tape } from '@lmt/core/feed/tape'
import type { MatchState } from '@lmt/core/model/match'
import { useHistory } from './useHistory'
import { useSteadyState } from './useSteadyState'

/** Room for a few nudges back before more history is needed. */
const MARGIN_MS = 30_000

/**
 * A match at a server time (Infinity for the newest), with the history that the tape lacks.
 * Until that arrives it gives the state that it gave last, or null: never a later one.
 */
export function useMatchAt(
  matchId: string,
  tape: Tape | undefined,
  time: number,
): MatchState | null {
  const to = tape?.first.time ?? 0
  const from = Math.floor(time / MARGIN_MS) * MARGIN_MS
  const history = useHistory(matchId, time < to ? { from, to } : null).data
  // A time before the match was first heard of shows its first revision.
  const state = history
    ? (stateAt(history, time) ?? history.first)
    : tape && stateAt(tape, time)
  return useSteadyState(matchId, state ?? null)
}
