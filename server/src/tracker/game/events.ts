import { netWorthDiff } from '@lmt/core/game/economy'
import type { GameDetail } from '@lmt/core/model/game'
import { changesOf } from './changes'
import { isBorneOut, withoutRefuted } from './corrections'
import { killEvents } from './deaths'
import { advanceFights } from './fights'
import { eventIn, type Interval } from './interval'
import { advanceKdaMarks } from './kdaMarks'
import { buildingEvents, creditRoshan, roshanEvents } from './objectives'

/** `is`, with the events and K/D/A marks that it takes to get there from `was`. */
export function withEvents(
  was: GameDetail,
  is: GameDetail,
  interval: Interval,
): GameDetail {
  const changes = changesOf(was.players, is.players)
  const kills = killEvents(changes, interval)
  const buybacks = changes
    .filter(
      (change) => change.is.boughtBackAtSec !== change.was.boughtBackAtSec,
    )
    .map(({ is: { side, heroId } }) =>
      eventIn(interval, { type: 'buyback', side, heroId }),
    )

  const events = withoutRefuted(was.events, is, interval)
  for (const event of [
    ...kills,
    ...buybacks,
    ...buildingEvents(was, is, interval),
    ...roshanEvents(was, is, interval),
  ])
    if (isBorneOut(event, events, is)) events.push(event)

  return {
    ...is,
    ...advanceFights(
      {
        events: creditRoshan(events, was, is, interval),
        leadBeforeDeaths: was.leadBeforeDeaths,
      },
      kills.filter((kill) => events.includes(kill)).length,
      { before: netWorthDiff(was.players), now: netWorthDiff(is.players) },
    ),
    players: is.players.map((player) => {
      const change = changes.find((other) => other.is === player)
      const kdaMarks = change
        ? advanceKdaMarks(change, kills, interval)
        : player.kdaMarks
      return kdaMarks === player.kdaMarks ? player : { ...player, kdaMarks }
    }),
  }
}
