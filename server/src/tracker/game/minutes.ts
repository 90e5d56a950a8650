import { netWorthDiff, xpDiff } from '@lmt/core/game/economy'
import type { GameDetail, GraphPoint, Player } from '@lmt/core/model/game'
import range from 'lodash/range'
import type { Interval } from './interval'

/** A figure at the whole minute, from its values at both ends of the interval. */
type Reading = (was: number, is: number) => number

/** Adds the whole minutes that the interval reaches, if they were seen. A minute is never added twice. */
function withMinutes<Point extends { minute: number }>(
  points: Point[],
  { fromSec, toSec, lengthSec, isBridged }: Interval,
  pointAt: (minute: number, read: Reading) => Point,
): Point[] {
  const reached = Math.floor(toSec / 60)
  const held = points.at(-1)?.minute ?? -1
  if (held > reached) return points.filter(({ minute }) => minute <= reached)
  const first = Math.max(
    held + 1,
    Math.ceil((isBridged ? fromSec : toSec) / 60),
  )
  // The clock reads 0 for all of the time before the horn, so minute 0 waits until it moves.
  if (first > reached || toSec === 0) return points
  return points.concat(
    range(first, reached + 1).map((minute) => {
      const pastSec = toSec - minute * 60
      const share = pastSec && pastSec / lengthSec
      return pointAt(
        minute,
        (was, is) => Math.round(is - (is - was) * share) + 0,
      )
    }),
  )
}

export const advanceGraph = (
  was: GameDetail,
  players: Player[],
  interval: Interval,
): GraphPoint[] =>
  withMinutes(was.graph, interval, (minute, read) => ({
    minute,
    netWorthDiff: read(netWorthDiff(was.players), netWorthDiff(players)),
    xpDiff: read(
      xpDiff(was.players, interval.fromSec),
      xpDiff(players, interval.toSec),
    ),
  }))

export const advanceNetWorths = (
  held: Player | undefined,
  netWorth: number,
  interval: Interval,
): Player['netWorthByMinute'] =>
  withMinutes(held?.netWorthByMinute ?? [], interval, (minute, read) => ({
    minute,
    netWorth: read(held?.netWorth ?? netWorth, netWorth),
  }))
