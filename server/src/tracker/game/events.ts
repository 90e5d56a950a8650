import { netWorthDiff } from '@lmt/core/game/economy'
import type { GameDetail } from '@lmt/core/model/game'
import { isBorneOut, withoutRefuted } from './corrections'
import { killEvents, type Change } from './deaths'
import { advanceFights } from './fights'
import { eventIn, type Interval } from './interval'
import { buildingEvents, creditRoshan, roshanEvents } from './objectives'
import { sameHero } from './players'

/** The log of `was`, with what it takes to get from there to `is`. */
export function advanceEvents(
  was: GameDetail,
  is: GameDetail,
  interval: Interval,
): Pick<GameDetail, 'events' | 'leadBeforeDeaths'> {
  const changes = is.players.flatMap((player): Change[] => {
    const held = was.players.find((other) => sameHero(other, player))
    return held ? [{ was: held, is: player }] : []
  })
  const buybacks = changes
    .filter(
      (change) => change.is.boughtBackAtSec !== change.was.boughtBackAtSec,
    )
    .map(({ is: { side, heroId } }) =>
      eventIn(interval, { type: 'buyback', side, heroId }),
    )

  const events = withoutRefuted(was.events, is, interval.toSec)
  let newKills = 0
  for (const event of [
    ...killEvents(changes, interval),
    ...buybacks,
    ...buildingEvents(was, is, interval),
    ...roshanEvents(was, is, interval),
  ]) {
    if (!isBorneOut(event, events, is)) continue
    events.push(event)
    if (event.type === 'kill') newKills++
  }

  return advanceFights(
    {
      events: creditRoshan(events, was, is, interval),
      leadBeforeDeaths: was.leadBeforeDeaths,
    },
    newKills,
    { before: netWorthDiff(was.players), now: netWorthDiff(is.players) },
  )
}
