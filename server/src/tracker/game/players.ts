import type { Player } from '@lmt/core/model/game'
import { SIDES, type Side } from '@lmt/core/model/series'
import sortBy from 'lodash/sortBy'
import type { FramePlayer, Scoreboard } from '../../sources/frames'
import { boughtBack } from './buybacks'
import { heldHero } from './changes'
import type { Interval } from './interval'
import { advanceNetWorths } from './minutes'
import { advancePurchases } from './purchases'
import { advanceSkills } from './skills'
import { isInPlay } from './trust'

function advancePlayer(
  was: Player | undefined,
  line: FramePlayer,
  side: Side,
  interval: Interval,
): Player {
  const { abilities: _, ...figures } = line
  // A hero who is new to us has a known history only if the game has just begun.
  const isWatched =
    interval.isWatched && (was !== undefined || interval.fromSec === 0)
  const is: Player = {
    ...figures,
    side,
    boughtBackAtSec: was?.boughtBackAtSec ?? null,
    purchases: advancePurchases(was, line, isWatched ? interval.toSec : null),
    skills: advanceSkills(was?.skills ?? [], line, isWatched),
    kdaMarks: was?.kdaMarks ?? [],
    netWorthByMinute: advanceNetWorths(was, line.netWorth, {
      ...interval,
      isWatched,
    }),
  }
  return was && boughtBack({ was, is }, interval)
    ? { ...is, boughtBackAtSec: interval.toSec }
    : is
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
        const was = heldHero(held, { side, heroId: line.heroId })
        // A player who disconnects leaves the lobby's list of names.
        const name =
          proNames.get(line.accountId) || line.name || (was?.name ?? '')
        return advancePlayer(was, { ...line, name }, side, interval)
      })
    return sortBy([...advanced, ...kept], 'slot')
  })
}
