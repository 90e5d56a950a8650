import { buybackCooldownSec, buybackCost } from '@lmt/core/game/buyback'
import { otherSide } from '@lmt/core/game/sides'
import type { GameEvent, Player } from '@lmt/core/model/game'
import { SIDES } from '@lmt/core/model/series'
import sumBy from 'lodash/sumBy'
import { eventIn, type Interval } from './interval'

/** The same hero in the frame that we hold and in the new one. */
export interface Change {
  was: Player
  is: Player
}

const SHORTEST_RESPAWN_SEC = 12
/** Timers are rounded, and read a moment apart from the clock. */
const TIMER_SLACK_SEC = 2

/** A rise that no hero could manage in the time is a fault in one of the two frames, and counts as none. */
export function riseIn(
  { was, is }: Change,
  figure: 'kills' | 'deaths' | 'assists',
  { lengthSec }: Interval,
): number {
  const lives = 2 + lengthSec / SHORTEST_RESPAWN_SEC
  const rise = is[figure] - was[figure]
  return rise > 0 && rise <= lives * (figure === 'deaths' ? 1 : 5) ? rise : 0
}

/** A killer is certain only when one enemy's kills account for every death on the side. */
export function killEvents(changes: Change[], interval: Interval): GameEvent[] {
  return SIDES.flatMap((side) => {
    const victims = changes
      .filter(({ is }) => is.side !== side)
      .flatMap((change) =>
        Array<Player>(riseIn(change, 'deaths', interval)).fill(change.is),
      )
    const killers = changes.filter(
      ({ was, is }) => is.side === side && is.kills > was.kills,
    )
    const isCertain =
      killers.length === 1 &&
      sumBy(killers, (change) => riseIn(change, 'kills', interval)) ===
        victims.length
    return victims.map((victim) =>
      eventIn(interval, {
        type: 'kill',
        side: otherSide(victim.side),
        heroId: isCertain ? (killers[0]?.is.heroId ?? null) : null,
        victimHeroId: victim.heroId,
      }),
    )
  })
}

/** Back on the map before the timer could have run out. */
function cameBackEarly(change: Change, interval: Interval): boolean {
  const { was, is } = change
  const deaths = riseIn(change, 'deaths', interval)
  const isAlive = is.respawnSec === 0
  // The clock stands at 0 before the horn, while timers run.
  if (interval.toSec === 0) return false
  if (was.respawnSec > interval.lengthSec + TIMER_SLACK_SEC)
    return isAlive || deaths > 0
  return (
    isAlive &&
    deaths > 0 &&
    interval.lengthSec < Math.max(SHORTEST_RESPAWN_SEC, 2 * was.level)
  )
}

/** Some spells cut a timer short too, but only a buyback is paid for. Bounties may hide part of the price. */
export function boughtBack(change: Change, interval: Interval): boolean {
  const { was, is } = change
  return (
    cameBackEarly(change, interval) &&
    buybackCooldownSec(was, interval.toSec) <=
      interval.lengthSec + TIMER_SLACK_SEC + 5 &&
    was.gold - is.gold >= buybackCost(was) / 4
  )
}
