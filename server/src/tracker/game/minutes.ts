import { netWorthDiff, xpDiff } from '@lmt/core/game/economy'
import type { GameDetail, GraphPoint, Player } from '@lmt/core/model/game'
import type { Interval } from './interval'

/** A figure at the whole minute, from its values at both ends of the interval. */
type Reading = (was: number, is: number) => number

/** Adds the whole minute that the interval reaches, if it was seen. A minute is never added twice. */
function withMinute<Point extends { minute: number }>(
  points: Point[],
  { fromSec, toSec, lengthSec, isWatched }: Interval,
  pointAt: (minute: number, read: Reading) => Point,
): Point[] {
  const minute = Math.floor(toSec / 60)
  const lastMinute = points.at(-1)?.minute ?? -1
  if (lastMinute > minute)
    return points.filter((point) => point.minute <= minute)
  const pastSec = toSec - minute * 60
  const wasSeen = pastSec === 0 || (isWatched && fromSec <= minute * 60)
  // The clock reads 0 for all of the time before the horn, so minute 0 waits until it moves.
  if (lastMinute === minute || toSec === 0 || !wasSeen) return points
  const share = pastSec && pastSec / lengthSec
  return [
    ...points,
    pointAt(minute, (was, is) => Math.round(is - (is - was) * share) + 0),
  ]
}

export const advanceGraph = (
  was: GameDetail,
  players: Player[],
  interval: Interval,
): GraphPoint[] =>
  withMinute(was.graph, interval, (minute, read) => ({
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
  withMinute(held?.netWorthByMinute ?? [], interval, (minute, read) => ({
    minute,
    netWorth: read(held?.netWorth ?? netWorth, netWorth),
  }))
