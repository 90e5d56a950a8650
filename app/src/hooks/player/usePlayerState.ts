import { useEffect, useMemo, useState } from 'react'
import {
  resize,
  resume,
  switchTo,
  type Change,
} from '../../functions/cast/changes'
import {
  isOver,
  startSession,
  type Choice,
  type Session,
} from '../../functions/cast/session'
import {
  loadCastPreferences,
  NO_PREFERENCES,
  offsetOf,
  saveCastPreferences,
  withOffset,
  type CastPreferences,
} from '../../services/castPreferences'
import { serverNow } from '../../services/serverClock'

export interface PlayerState {
  session: Session | null
  preferences: CastPreferences
}

export interface PlayerActions {
  play(choice: Choice): void
  change(change: Change): void
  chooseHeight(maxHeight: number): void
  stop(): void
}

/** Choosing the cast that is already on keeps its sync, and does not interrupt it. */
function choose(
  { session, preferences }: PlayerState,
  choice: Choice,
  now: number,
): Session {
  const { matchId, cast, mode } = choice
  if (session?.matchId !== matchId || session.cast.channel !== cast.channel)
    return startSession(choice, offsetOf(preferences, cast.channel), now)
  if (session.mode !== mode || isOver(session))
    return switchTo(mode)(session, now)
  return resize('expanded')(resume(session, now), now)
}

export function usePlayerState(): [PlayerState, PlayerActions] {
  const [state, setState] = useState<PlayerState>({
    session: null,
    preferences: NO_PREFERENCES,
  })

  const { preferences } = state
  useEffect(() => {
    if (preferences === NO_PREFERENCES)
      void loadCastPreferences().then((stored) =>
        setState((before) => ({ ...before, preferences: stored })),
      )
    // What could not be stored still holds until the app closes.
    else saveCastPreferences(preferences).catch(() => {})
  }, [preferences])

  const actions = useMemo((): PlayerActions => {
    function change(apply: Change): void {
      const now = serverNow()
      setState((before) => {
        const session = before.session && apply(before.session, now)
        if (!session || session === before.session) return before
        const { cast, sync } = session
        return {
          session,
          preferences: withOffset(
            before.preferences,
            cast.channel,
            sync.offsetMs,
          ),
        }
      })
    }
    return {
      change,
      play(choice) {
        const now = serverNow()
        setState((before) => ({
          ...before,
          session: choose(before, choice, now),
        }))
      },
      chooseHeight: (maxHeight) =>
        setState((before) => ({
          ...before,
          preferences: { ...before.preferences, maxHeight },
        })),
      stop: () => setState((before) => ({ ...before, session: null })),
    }
  }, [])

  return [state, actions]
}
