// A junk frame can look plausible. When the next one contradicts it, what it added is taken back.
import type { GameDetail, GameEvent } from '@lmt/core/model/game'
import { OUTAGE_SEC, type Interval } from './interval'

const killsOf = (events: GameEvent[], heroId: number | null): GameEvent[] =>
  events.filter(({ victimHeroId }) => victimHeroId === heroId)

/** Whether the figures in `detail` bear out an event that follows `earlier`. */
export function isBorneOut(
  event: GameEvent,
  earlier: GameEvent[],
  detail: GameDetail,
): boolean {
  const { buildingKey, victimHeroId } = event
  if (buildingKey)
    return (
      detail.fallenBuildings.includes(buildingKey) &&
      earlier.every((other) => other.buildingKey !== buildingKey)
    )
  if (victimHeroId === null) return true
  const deaths =
    detail.players.find(({ heroId }) => heroId === victimHeroId)?.deaths ??
    Infinity
  return killsOf(earlier, victimHeroId).length < deaths
}

/** Older events have outlived several frames, so there the new frame is the likelier to be wrong. */
export const withoutRefuted = (
  events: GameEvent[],
  detail: GameDetail,
  { fromSec, toSec }: Interval,
): GameEvent[] =>
  events
    .map((event) =>
      event.atSec > toSec
        ? { ...event, atSec: toSec, earliestSec: null }
        : event,
    )
    .filter(
      (event, index) =>
        fromSec - event.atSec >= OUTAGE_SEC ||
        isBorneOut(event, events.slice(0, index), detail),
    )
