import type { MatchState } from '@lmt/core/model/match'
import { useMemo } from 'react'

type Steadier = (state: MatchState | null) => MatchState | null

function createSteadier(matchId: string): Steadier {
  let held: MatchState | null = null
  return (state) => {
    const isNew = state?.seq !== held?.seq || state?.time !== held?.time
    if (state?.series.id === matchId && isNew) held = state
    return held
  }
}

/**
 * Folding to the same revision twice gives equal but new objects, which would redraw everything.
 * This keeps the first, and keeps the last state of the match while the next is on its way.
 */
export function useSteadyState(
  matchId: string,
  state: MatchState | null,
): MatchState | null {
  return useMemo(() => createSteadier(matchId), [matchId])(state)
}
