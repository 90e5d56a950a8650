import { BUYBACK_PENALTY_SEC, respawnSecAt } from '@lmt/core/game/respawn'
import type { GameEvent } from '@lmt/core/model/game'
import { SIDES } from '@lmt/core/model/series'
import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'
import { riseIn, type Change } from './changes'
import { eventIn, type Interval } from './interval'

/**
 * How far the respawn timer has run tells the second of a death. Where that falls outside the
 * interval, something changed the timer, and the death takes the time of the frame.
 */
function deathSec(
  { was, is }: Change,
  { fromSec, toSec, isWatched }: Interval,
): number {
  if (!isWatched || is.respawnSec === 0 || toSec === fromSec) return toSec
  const second = [is.level, was.level]
    .flatMap((level) => [
      respawnSecAt(level),
      respawnSecAt(level) + BUYBACK_PENALTY_SEC,
    ])
    .map((fullSec) => toSec - (fullSec - is.respawnSec))
    .find((candidate) => candidate >= fromSec && candidate <= toSec)
  // Never the held frame's own second, whose fold lacks the death.
  return Math.max(second ?? toSec, fromSec + 1)
}

/** Oldest first. A killer is certain only when one enemy's kills account for every death on the side. */
export function killEvents(changes: Change[], interval: Interval): GameEvent[] {
  const events = SIDES.flatMap((side) => {
    const victims = changes
      .filter(({ is }) => is.side !== side)
      .flatMap((change) =>
        Array<Change>(riseIn(change, 'deaths', interval)).fill(change),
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
        atSec: deathSec(victim, interval),
        side,
        heroId: isCertain ? (killers[0]?.is.heroId ?? null) : null,
        victimHeroId: victim.is.heroId,
      }),
    )
  })
  return sortBy(events, 'atSec')
}
