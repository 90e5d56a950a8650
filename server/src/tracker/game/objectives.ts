import { buildingOf } from '@lmt/core/game/buildings'
import { aegisHolder } from '@lmt/core/game/buyback'
import { otherSide } from '@lmt/core/game/sides'
import type { GameDetail, GameEvent } from '@lmt/core/model/game'
import { eventIn, type Interval } from './interval'

const TIMER_JITTER_SEC = 30
/** How long an Aegis may lie in the pit, and still tell who killed Roshan. */
const PICK_UP_SEC = 60

export const buildingEvents = (
  was: GameDetail,
  is: GameDetail,
  interval: Interval,
): GameEvent[] =>
  is.fallenBuildings
    .filter((key) => !was.fallenBuildings.includes(key))
    .map((buildingKey) =>
      eventIn(interval, {
        type: 'building',
        side: otherSide(buildingOf(buildingKey).side),
        buildingKey,
      }),
    )

/** The timer only ever counts down, so a rise is a kill. */
export function roshanEvents(
  was: GameDetail,
  is: GameDetail,
  interval: Interval,
): GameEvent[] {
  const dueSec = Math.max(was.roshanSec - interval.lengthSec, 0)
  const hasStarted =
    is.roshanSec > (was.roshanSec === 0 ? 0 : dueSec + TIMER_JITTER_SEC)
  return hasStarted ? [eventIn(interval, { type: 'roshan' })] : []
}

/** Gives a recent Roshan kill to whoever has just taken the Aegis. */
export function creditRoshan(
  events: GameEvent[],
  was: GameDetail,
  is: GameDetail,
  { toSec }: Interval,
): GameEvent[] {
  const holder = aegisHolder(is.players)
  if (!holder || holder.heroId === aegisHolder(was.players)?.heroId)
    return events
  return events.map((event) =>
    event.type === 'roshan' &&
    event.side === null &&
    toSec - event.atSec <= PICK_UP_SEC
      ? { ...event, side: holder.side, heroId: holder.heroId }
      : event,
  )
}
