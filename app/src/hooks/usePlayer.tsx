import { createContext, use, useMemo, type ReactNode } from 'react'
import { DATA_SAVER_HEIGHT } from '../functions/cast/quality'
import type { Session } from '../functions/cast/session'
import { castDelay, type CastDelay } from '../functions/cast/sync'
import { usePlayerState, type PlayerActions } from './player/usePlayerState'
import { useServerNow } from './useServerNow'
import { useSettings } from './useSettings'

interface Player extends PlayerActions {
  session: Session | null
  /** The fan's choice of quality, within data saver's cap. */
  maxHeight: number
}

const NO_DELAY: CastDelay = { delayMs: 0, frozenAt: null }

const PlayerContext = createContext<Player | null>(null)

export function PlayerProvider({
  children,
}: {
  children: ReactNode
}): ReactNode {
  const [{ session, preferences }, actions] = usePlayerState()
  const maxHeight = Math.min(
    preferences.maxHeight,
    useSettings().dataSaver ? DATA_SAVER_HEIGHT : Infinity,
  )
  const player = useMemo(
    () => ({ session, maxHeight, ...actions }),
    [session, maxHeight, actions],
  )
  return <PlayerContext value={player}>{children}</PlayerContext>
}

export const usePlayer = (): Player => use(PlayerContext) as Player

/** The session, if its cast is of this match. */
export function useMatchSession(matchId: string): Session | null {
  const { session } = usePlayer()
  return session?.matchId === matchId ? session : null
}

/** The room that the video takes in a match's screen. Full screen keeps it, to return to. */
export function usePlayerLayout(
  matchId: string,
): 'none' | 'expanded' | 'docked' {
  const session = useMatchSession(matchId)
  if (session?.mode !== 'watch') return 'none'
  return session.size === 'docked' ? 'docked' : 'expanded'
}

/** How far behind the server's clock a match is shown, to keep step with its cast. */
export function useCastDelay(matchId: string): CastDelay {
  const sync = useMatchSession(matchId)?.sync
  const now = useServerNow(!!sync?.frozen)
  return sync ? castDelay(sync, now) : NO_DELAY
}
