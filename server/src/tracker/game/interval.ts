import { BLANK_EVENT, type GameEvent } from '@lmt/core/model/game'

/** Past this, an event between two frames can no longer be given a time. */
export const OUTAGE_SEC = 30
/** Builds and graphs change slowly, so they go on across a gap of up to this. */
const BRIDGED_SEC = 90

/** The game time between the frame that we hold and the new one. */
export interface Interval {
  fromSec: number
  toSec: number
  lengthSec: number
  /** False across an outage, and at first sight. */
  isWatched: boolean
  /** Watched, or an outage short enough to carry builds and graphs across. */
  isBridged: boolean
}

export function intervalOf(heldSec: number | null, toSec: number): Interval {
  const fromSec = Math.min(heldSec ?? 0, toSec)
  const lengthSec = toSec - fromSec
  return {
    fromSec,
    toSec,
    lengthSec,
    isWatched: heldSec !== null && lengthSec <= OUTAGE_SEC,
    isBridged: heldSec !== null && lengthSec <= BRIDGED_SEC,
  }
}

export const eventIn = (
  { fromSec, toSec, isWatched }: Interval,
  fields: Pick<GameEvent, 'type'> & Partial<GameEvent>,
): GameEvent => ({
  ...BLANK_EVENT,
  atSec: toSec,
  earliestSec: isWatched ? null : fromSec,
  ...fields,
})
