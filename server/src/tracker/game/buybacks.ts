import { buybackCooldownSec, buybackCost } from '@lmt/core/game/buyback'
import { respawnSecAt } from '@lmt/core/game/respawn'
import { riseIn, type Change } from './changes'
import { OUTAGE_SEC, type Interval } from './interval'

/** Timers are rounded, and read a moment apart from the clock. */
const TIMER_SLACK_SEC = 2
/** Bounties that come in during the same poll can hide the rest of the price. */
const VISIBLE_SHARE_OF_COST = 0.25

/** Back on the map before the timer could have run out. */
function cameBackEarly(change: Change, interval: Interval): boolean {
  const { was, is } = change
  const hasDied = riseIn(change, 'deaths', interval) > 0
  const isAlive = is.respawnSec === 0
  const allowedSec = interval.lengthSec + TIMER_SLACK_SEC
  if (was.respawnSec > allowedSec) return isAlive || hasDied
  return isAlive && hasDied && respawnSecAt(was.level) > allowedSec
}

/** Some spells cut a timer short too, but only a buyback is paid for. */
export function boughtBack(change: Change, interval: Interval): boolean {
  const { was, is } = change
  return (
    // Before the horn, timers run while the clock stands at 0.
    interval.toSec > 0 &&
    cameBackEarly(change, interval) &&
    // The last buyback is timed only to the frame that showed it.
    buybackCooldownSec(was, interval.toSec) <= OUTAGE_SEC &&
    was.gold - is.gold >= buybackCost(was) * VISIBLE_SHARE_OF_COST
  )
}
