import { DELAYED_AFTER_MS } from '@lmt/core/game/clock'
import type { GameStatus, MatchStatus } from '@lmt/core/model/series'
import { theme } from '../themes'

export type Phase =
  | 'scheduled'
  | 'starting'
  | 'draft'
  | 'live'
  | 'paused'
  | 'delayed'
  | 'between'
  | 'finished'
  | 'cancelled'

interface LatestGame {
  status: GameStatus
  paused: boolean
  updatedAt: string
}

/** Where a match stands, given its latest game. `now` is on the server's clock. */
export function matchPhase(
  status: MatchStatus,
  game: LatestGame | undefined,
  now: number,
): Phase {
  if (status !== 'live') return status
  if (!game) return 'starting'
  if (game.status === 'finished') return 'between'
  if (now - Date.parse(game.updatedAt) > DELAYED_AFTER_MS) return 'delayed'
  return game.paused ? 'paused' : game.status
}

export function phaseColor(phase: Phase): string {
  if (phase === 'live' || phase === 'draft' || phase === 'starting')
    return theme.live
  return phase === 'paused' || phase === 'delayed' || phase === 'between'
    ? theme.gold
    : theme.subtext
}
