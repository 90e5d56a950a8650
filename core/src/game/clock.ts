import type { GameHeader } from '../model/series'

export const PAUSED_AFTER_DELIVERIES = 3
export const DELAYED_AFTER_MS = 60_000

export function formatClock(clockSec: number): string {
  const whole = Math.trunc(Math.abs(clockSec))
  const sign = clockSec <= -1 ? '-' : ''
  return `${sign}${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`
}

export type GamePhase = 'draft' | 'live' | 'paused' | 'delayed' | 'finished'

/** `now` is on the server's clock. */
export function gamePhase(
  game: Pick<GameHeader, 'status' | 'updatedAt' | 'stillDeliveries'>,
  now: number,
): GamePhase {
  if (game.status === 'finished') return 'finished'
  if (now - game.updatedAt > DELAYED_AFTER_MS) return 'delayed'
  if (game.stillDeliveries >= PAUSED_AFTER_DELIVERIES) return 'paused'
  return game.status
}
