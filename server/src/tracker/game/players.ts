import type { Player } from '@lmt/core/model/game'
import { SIDES } from '@lmt/core/model/series'
import pick from 'lodash/pick'
import type { FramePlayer, Scoreboard } from '../../sources/frames'
import { heldHero } from './changes'
import type { Interval } from './interval'
import { advancePlayer } from './player'
import { isInPlay, linesOn } from './trust'

const isListed = (player: Player, lines: FramePlayer[]): boolean =>
  lines.some(
    (line) =>
      isInPlay(line) &&
      (line.slot === player.slot || line.heroId === player.heroId),
  )

/** Kills on the score and none in any line: the frame has lost its K/D/A. */
const lacksKda = (board: Scoreboard): boolean =>
  SIDES.some((side) => board[side].kills > 0) &&
  linesOn(board).every(
    ({ kills, deaths, assists }) => kills + deaths + assists === 0,
  )

/** A player who drops out of a frame, or comes zeroed, keeps the line that we hold: the totals must not dip. */
export function advancePlayers(
  held: Player[],
  board: Scoreboard,
  interval: Interval,
  proNames: ReadonlyMap<string, string>,
): Player[] {
  const keepsKda = lacksKda(board)
  return SIDES.flatMap((side) => {
    const playing = held.filter(
      (player) => player.side === side && isInPlay(player),
    )
    const kept = playing.filter(
      (player) => !isListed(player, board[side].players),
    )
    // Heroes are settled at the horn, so after it a stranger in a slot must not wipe that slot's history.
    const settled = interval.fromSec > 0 ? playing : []
    const advanced = board[side].players
      .filter((line) => kept.every(({ slot }) => slot !== line.slot))
      .map((line) => {
        const was =
          heldHero(held, { side, heroId: line.heroId }) ??
          settled.find(({ slot }) => slot === line.slot)
        // A player who disconnects leaves the lobby's list of names.
        const name =
          proNames.get(line.accountId) || line.name || (was?.name ?? '')
        const mended = keepsKda
          ? { ...line, ...pick(was, 'kills', 'deaths', 'assists') }
          : line
        return advancePlayer(was, mended, { side, name }, interval)
      })
    return [...advanced, ...kept].sort((a, b) => a.slot - b.slot)
  })
}
