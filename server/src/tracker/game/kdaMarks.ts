import {
  KDA_KINDS,
  type GameEvent,
  type KdaMark,
  type Player,
} from '@lmt/core/model/game'
import { riseIn, type Change } from './changes'
import type { Interval } from './interval'

/** The times of the kills that a mark of this kind can stand for, so that the timeline agrees with the log. */
const timesFor = (
  kind: KdaMark['kind'],
  { heroId, side }: Player,
  kills: GameEvent[],
): number[] =>
  kills
    .filter((kill) =>
      kind === 'death' ? kill.victimHeroId === heroId : kill.side === side,
    )
    .map(({ atSec }) => atSec)

/** `kills` are those of this interval. A player never has more marks than the scoreboard says. */
export function advanceKdaMarks(
  change: Change,
  kills: GameEvent[],
  interval: Interval,
): KdaMark[] {
  let marks = change.was.kdaMarks
  for (const kind of KDA_KINDS) {
    const figure = `${kind}s` as const
    if (change.is[figure] === change.was[figure]) continue
    const own = marks.filter((mark) => mark.kind === kind)
    const room = change.is[figure] - own.length
    const count = interval.isWatched
      ? Math.min(riseIn(change, figure, interval), room)
      : 0
    const times = timesFor(kind, change.is, kills)
    const added = Array.from({ length: count }, (_, index) => ({
      kind,
      atSec: times.at(index - count) ?? interval.toSec,
    }))
    marks =
      room < 0
        ? marks.filter((mark) => !own.slice(room).includes(mark))
        : [...marks, ...added]
  }
  return marks
}
