import type { GameHeader } from '@lmt/core/model/series'
import clamp from 'lodash/clamp'
import { createContext, use } from 'react'
import { useServerNow } from './useServerNow'

/** Longer than a data-saver poll. Past it, a ticking clock would be a guess. */
const LONGEST_DRIFT_SEC = 25

/** Where Match Detail stands on the server's clock: some way behind it, or at a fixed time. */
export interface MomentClock {
  lagMs: number
  frozenAt: number | null
}

export const MomentContext = createContext<MomentClock>({
  lagMs: 0,
  frozenAt: null,
})

/** The server time on show. It ticks, so only the smallest parts should use it. */
export function useMomentTime(ticking = true): number {
  const { lagMs, frozenAt } = use(MomentContext)
  const now = useServerNow(ticking && frozenAt === null)
  return frozenAt ?? now - lagMs
}

/** The time that a game's clock and timers count on from, or null while they stand still. */
export const runningSince = ({
  status,
  clockSec,
  stillDeliveries,
  updatedAt,
}: GameHeader): number | null =>
  status === 'live' && clockSec > 0 && stillDeliveries === 0 ? updatedAt : null

/** Whole seconds that the game has run since its last delivery. */
export function useDriftSec(since: number | null): number {
  const time = useMomentTime(since !== null)
  return since === null
    ? 0
    : clamp(Math.floor((time - since) / 1000), 0, LONGEST_DRIFT_SEC)
}
