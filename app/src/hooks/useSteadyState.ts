import type { MatchState } from '@lmt/core/model/match'
import { useState } from 'react'

const sameRevision = (a: MatchState, b: MatchState | null): boolean =>
  a.seq === b?.seq && a.time === b.time

/**
 * Folding to the same revision twice gives equal but new objects, which would redraw everything.
 * This keeps the first, and keeps the last state of the match while the next is on its way.
 */
export function useSteadyState(
  matchId: string,
  state: MatchState | null,
): MatchState | null {
  const [held, setHeld] = useState(state)
  const steady = held?.series.id === matchId ? held : null
  if (!state || sameRevision(state, steady)) return steady
  setHeld(state)
  return state
}
