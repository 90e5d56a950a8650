import type { GameHeader } from '@lmt/core/model/series'
import clamp from 'lodash/clamp'
import { useServerNow } from './useServerNow'

/** Longer than a data-saver poll. Past it, a ticking clock would be a guess. */
const LONGEST_DRIFT_SEC = 25

/** Where a screen stands on the server's clock: some way behind it, or at a fixed time. */
export interface MomentClock {
  lagMs: number
  frozenAt: number | null
}

/** What a game's clock and timers count by: the screen's clock, from the last delivery on. */
export interface Beat {
  clock: MomentClock
  since: number
}

const NOW: MomentClock = { lagMs: 0, frozenAt: null }

/** The server time on show. It ticks, so only the smallest parts should use it. */
export function useMomentTime(
  { lagMs, frozenAt }: MomentClock,
  ticking: boolean,
): number {
  const now = useServerNow(ticking && frozenAt === null)
  return frozenAt ?? now - lagMs
}

/** Null while the game stands still. */
export const beatOf = (
  { status, clockSec, stillDeliveries, updatedAt }: GameHeader,
  clock: MomentClock,
): Beat | null =>
  status === 'live' && clockSec > 0 && stillDeliveries === 0
    ? { clock, since: updatedAt }
    : null

/** Whole seconds that the game has run since its last delivery. */
export function useDriftSec(beat: Beat | null): number {
  const time = useMomentTime(beat?.clock ?? NOW, beat !== null)
  return beat === null
    ? 0
    : clamp(Math.floor((time - beat.since) / 1000), 0, LONGEST_DRIFT_SEC)
}
