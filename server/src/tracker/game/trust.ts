// Which frames to believe. Each test compares with what we hold, so none can refuse good frames for long.
import {
  BARRACKS,
  BUILDING_KEYS,
  buildingOf,
  type Building,
  type BuildingKey,
} from '@lmt/core/game/buildings'
import type { GameDetail, Player } from '@lmt/core/model/game'
import { SIDES, type Side } from '@lmt/core/model/series'
import groupBy from 'lodash/groupBy'
import partition from 'lodash/partition'
import sumBy from 'lodash/sumBy'
import type { FramePlayer, Scoreboard } from '../../sources/frames'
import type { TrackedGame } from './advance'
import { OUTAGE_SEC } from './interval'

/** More than this do not fall within one poll. */
const LAST_BUILDINGS = 3

/** The source's four masks: towers and barracks, by side. */
const MASKS = Object.values(
  groupBy(
    BUILDING_KEYS,
    (key) => `${buildingOf(key).side} ${buildingOf(key).kind}`,
  ),
)

export const standingOn = (board: Scoreboard): BuildingKey[] =>
  SIDES.flatMap((side) => board[side].standing)

export const linesOn = (board: Scoreboard): FramePlayer[] =>
  SIDES.flatMap((side) => board[side].players)

export const hasBegun = (board: Scoreboard): boolean =>
  board.clockSec > 0 || standingOn(board).length > 0

export const isInPlay = ({
  level,
  netWorth,
}: Pick<Player, 'level' | 'netWorth'>): boolean => level > 0 && netWorth !== 0

/** Some tower still stands, no side has lost its barracks from behind a tier 3 tower, and none has lost every tower yet no barracks. */
function couldBeSiege(standing: Building[]): boolean {
  const isOrderly = (side: Side): boolean => {
    const own = standing.filter((building) => building.side === side)
    const [towers, barracks] = partition(own, { kind: 'tower' })
    return barracks.length === 0
      ? towers.every(({ rank }) => rank !== 't3')
      : towers.length > 0 || barracks.length < BARRACKS.length
  }
  return standing.some(({ kind }) => kind === 'tower') && SIDES.every(isOrderly)
}

/** A mask of 0 is real only at the end of a siege that we saw, or may have missed. */
function hasZeroedMask(
  board: Scoreboard,
  fallen: BuildingKey[],
  mayHaveMissed: boolean,
): boolean {
  const standing = standingOn(board)
  const isZeroed = MASKS.some(
    (mask) =>
      !mask.some((key) => standing.includes(key)) &&
      mask.filter((key) => !fallen.includes(key)).length > LAST_BUILDINGS,
  )
  return isZeroed && !(mayHaveMissed && couldBeSiege(standing.map(buildingOf)))
}

/**
 * An older frame never has more last hits. One that has, when we watched no minute pass after its
 * clock, shows that it was our own clock that a junk frame threw forward.
 */
function correctsOurClock(
  board: Scoreboard,
  { header, detail }: TrackedGame,
): boolean {
  const watchedSecs = detail.graph
    .map(({ minute }) => minute * 60)
    .filter((sec) => sec !== header.clockSec)
  return (
    header.clockSec - board.clockSec > OUTAGE_SEC &&
    board.clockSec > (watchedSecs.at(-1) ?? 0) &&
    sumBy(linesOn(board), 'lastHits') > sumBy(detail.players, 'lastHits')
  )
}

const draftLength = (board: Scoreboard): number =>
  sumBy(SIDES, (side) => board[side].picks.length + board[side].bans.length)

function followsDraft(
  board: Scoreboard | null,
  { draft, players }: GameDetail,
): boolean {
  if (!board) return draft.length === 0 && players.length === 0
  return draftLength(board) >= draft.length
}

export function isBelievable(
  board: Scoreboard | null,
  held: TrackedGame | null,
): boolean {
  const wasUnderWay =
    held !== null &&
    (held.header.clockSec > 0 || held.detail.players.some(isInPlay))
  if (!board || !hasBegun(board))
    return !held || (!wasUnderWay && followsDraft(board, held.detail))
  if (!held) return !hasZeroedMask(board, [], board.clockSec > 0)

  const { header, detail } = held
  const elapsedSec = Math.floor(board.clockSec) - header.clockSec
  if (elapsedSec < 0 && !correctsOurClock(board, held)) return false
  if (detail.players.some(isInPlay) && !linesOn(board).some(isInPlay))
    return false
  return !hasZeroedMask(board, detail.fallenBuildings, elapsedSec > OUTAGE_SEC)
}
