// The timeline's geometry: a short stretch for the draft, then the game's own clock.
import type { GraphPoint } from '@lmt/core/model/game'
import clamp from 'lodash/clamp'
import type { Spot } from './replay'

const DRAFT_SHARE = 0.12

export interface Track {
  /** The part of the track that lies before the horn. */
  draftShare: number
  startSec: number
  endSec: number
}

/** A game that was joined midway has no draft to go back to. */
export function trackOf(endSec: number, graph: GraphPoint[]): Track {
  if (endSec === 0) return { draftShare: 1, startSec: 0, endSec }
  const firstMinute = graph[0]?.minute ?? Math.ceil(endSec / 60)
  const startSec = Math.max(firstMinute - 1, 0) * 60
  return { draftShare: startSec > 0 ? 0 : DRAFT_SHARE, startSec, endSec }
}

export function shareOfClock(
  { draftShare, startSec, endSec }: Track,
  clockSec: number,
): number {
  const played =
    endSec > startSec
      ? clamp((clockSec - startSec) / (endSec - startSec), 0, 1)
      : 1
  return draftShare + (1 - draftShare) * played
}

export function spotAtShare(
  { draftShare, startSec, endSec }: Track,
  share: number,
): Spot {
  if (draftShare > 0 && share <= draftShare)
    return { draftShare: share / draftShare }
  return {
    clockSec: Math.round(
      startSec +
        ((share - draftShare) / (1 - draftShare)) * (endSec - startSec),
    ),
  }
}
