import {
  KDA_KINDS,
  NO_HERO,
  type KdaMark,
  type Player,
} from '@lmt/core/model/game'
import { SIDES, type Side } from '@lmt/core/model/series'
import sortBy from 'lodash/sortBy'
import type { FramePlayer, Scoreboard } from '../../sources/frames'
import { boughtBack, riseIn, type Change } from './deaths'
import type { Interval } from './interval'
import { advanceNetWorths } from './minutes'
import { advancePurchases } from './purchases'
import { advanceSkills } from './skills'
import { isInPlay } from './trust'

type Identity = Pick<Player, 'side' | 'heroId'>

/** History goes with the hero, since players may swap heroes as a game starts. */
export const sameHero = (a: Player, b: Identity): boolean =>
  a.side === b.side && a.heroId === b.heroId && a.heroId !== NO_HERO

function advanceMarks(change: Change, interval: Interval): KdaMark[] {
  if (!interval.isWatched) return change.was.kdaMarks
  return KDA_KINDS.reduce((marks, kind) => {
    const total = change.is[`${kind}s`]
    let count = 0
    const kept = marks.filter((mark) => mark.kind !== kind || ++count <= total)
    const added = Math.min(
      riseIn(change, `${kind}s`, interval),
      Math.max(total - count, 0),
    )
    return kept.concat(
      Array<KdaMark>(added).fill({ kind, atSec: interval.toSec }),
    )
  }, change.was.kdaMarks)
}

function advancePlayer(
  was: Player | undefined,
  line: FramePlayer,
  side: Side,
  interval: Interval,
): Player {
  const { abilities: _, ...figures } = line
  // What a hero has on first sight has a known time and order only before the horn.
  const isWatched =
    interval.isWatched && (was !== undefined || interval.fromSec === 0)
  const is: Player = {
    ...figures,
    side,
    boughtBackAtSec: was?.boughtBackAtSec ?? null,
    purchases: advancePurchases(was, line, isWatched ? interval.toSec : null),
    skills: advanceSkills(was?.skills ?? [], line, isWatched),
    kdaMarks: [],
    netWorthByMinute: advanceNetWorths(was, line.netWorth, {
      ...interval,
      isWatched,
    }),
  }
  if (!was) return is
  is.kdaMarks = advanceMarks({ was, is }, interval)
  if (boughtBack({ was, is }, interval)) is.boughtBackAtSec = interval.toSec
  return is
}

/** A player who drops out of a frame, or comes zeroed, keeps the line that we hold: the totals must not dip. */
export function advancePlayers(
  held: Player[],
  board: Scoreboard,
  interval: Interval,
  proNames: ReadonlyMap<string, string>,
): Player[] {
  return SIDES.flatMap((side) => {
    const lines = board[side].players
    const kept = held.filter(
      (player) =>
        player.side === side &&
        isInPlay(player) &&
        !lines.some(
          (line) =>
            isInPlay(line) &&
            (line.slot === player.slot || line.heroId === player.heroId),
        ),
    )
    const advanced = lines
      .filter((line) => kept.every(({ slot }) => slot !== line.slot))
      .map((line) => {
        const was = held.find((player) =>
          sameHero(player, { side, heroId: line.heroId }),
        )
        // A player who disconnects leaves the lobby's list of names.
        const name =
          proNames.get(line.accountId) || line.name || (was?.name ?? '')
        return advancePlayer(was, { ...line, name }, side, interval)
      })
    return sortBy([...advanced, ...kept], 'slot')
  })
}
