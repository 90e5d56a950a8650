// How far the stats run behind the server's clock, to match a cast. Times are the server's, in ms.
import { LONGEST_CAST_DELAY_MS } from '@lmt/core/model/cast'
import clamp from 'lodash/clamp'

export interface Sync {
  /** How far the cast's live edge is behind the stats. It is remembered for the channel. */
  offsetMs: number
  /** How far pauses and stalls have left the player behind that edge. A reload ends it. */
  lagMs: number
  /** While the stats stand still: which of the two grows, and since when. */
  frozen: { grows: 'offsetMs' | 'lagMs'; since: number } | null
}

export interface CastDelay {
  delayMs: number
  /** The moment on show, while the stats stand still. */
  frozenAt: number | null
}

export const NUDGE_MS = 5000
/** A player pauses for about this long as its cast ends or its app leaves, which sets no delay. */
export const BLINK_MS = 500

export const syncAt = (offsetMs: number): Sync => ({
  offsetMs,
  lagMs: 0,
  frozen: null,
})

export function castDelay(sync: Sync, now: number): CastDelay {
  const { offsetMs, lagMs, frozen } = sync
  const settledMs = offsetMs + lagMs
  const delayMs = settledMs + (frozen ? Math.max(now - frozen.since, 0) : 0)
  return delayMs < LONGEST_CAST_DELAY_MS
    ? { delayMs, frozenAt: frozen && frozen.since - settledMs }
    : { delayMs: LONGEST_CAST_DELAY_MS, frozenAt: null }
}

/** Lets the stats run again, from the moment on show. */
export function thaw(sync: Sync, now: number): Sync {
  if (!sync.frozen) return sync
  const { grows } = sync.frozen
  const grownMs = castDelay(sync, now).delayMs - sync.offsetMs - sync.lagMs
  if (grownMs < BLINK_MS) return { ...sync, frozen: null }
  return { ...sync, [grows]: sync[grows] + grownMs, frozen: null }
}

export const freeze = (
  sync: Sync,
  grows: 'offsetMs' | 'lagMs',
  now: number,
): Sync => ({ ...thaw(sync, now), frozen: { grows, since: now } })

/** Stats that stand still go on doing so, at the new moment. */
export function withDelay(sync: Sync, wantedMs: number, now: number): Sync {
  const delayMs = clamp(wantedMs, 0, LONGEST_CAST_DELAY_MS)
  const lagMs = Math.min(thaw(sync, now).lagMs, delayMs)
  return {
    offsetMs: delayMs - lagMs,
    lagMs,
    frozen: sync.frozen && { ...sync.frozen, since: now },
  }
}

export const isHeld = (sync: Sync): boolean => sync.frozen?.grows === 'offsetMs'
