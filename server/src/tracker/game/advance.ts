import { gameShape } from '@lmt/core/feed/format'
import { BUILDING_KEYS } from '@lmt/core/game/buildings'
import { PAUSED_AFTER_DELIVERIES } from '@lmt/core/game/clock'
import { netWorthDiff } from '@lmt/core/game/economy'
import { mapVersionAt } from '@lmt/core/maps/maps'
import type { GameDetail } from '@lmt/core/model/game'
import type { GameHeader, Side } from '@lmt/core/model/series'
import type { GameFrame, Scoreboard } from '../../sources/frames'
import { advanceDraft } from './draft'
import { withEvents } from './events'
import { intervalOf } from './interval'
import { advanceGraph } from './minutes'
import { advancePlayers } from './players'
import { hasBegun, isBelievable, isInPlay, standingOn } from './trust'

export interface TrackedGame {
  header: GameHeader
  detail: GameDetail
}

interface GameContext {
  /** The revision's time. */
  now: number
  number: number
  /** By account id. */
  proNames: ReadonlyMap<string, string>
}

/** `heldSec` is null at first sight. */
function advanceDetail(
  was: GameDetail,
  heldSec: number | null,
  board: Scoreboard,
  proNames: GameContext['proNames'],
): GameDetail {
  const interval = intervalOf(heldSec, Math.floor(board.clockSec))
  const isDrafting = !hasBegun(board)
  const standing = standingOn(board)
  const fallen = isDrafting
    ? []
    : BUILDING_KEYS.filter((key) => !standing.includes(key))
  const players = advancePlayers(was.players, board, interval, proNames)
  const is: GameDetail = {
    ...was,
    ...advanceDraft(was, board, isDrafting),
    players,
    // In the order of their fall, so that each revision only adds to the list.
    fallenBuildings: [...new Set([...was.fallenBuildings, ...fallen])].filter(
      (key) => fallen.includes(key),
    ),
    roshanSec: board.roshanSec,
    graph:
      players.length > 0 ? advanceGraph(was, players, interval) : was.graph,
  }
  // Neither at first sight nor after an outage since the draft is there anything to compare with.
  return interval.isWatched || was.players.some(isInPlay)
    ? withEvents(was, is, interval)
    : is
}

/** Pure, with no memory but the fold. Null when the frame is junk or older, and so changes nothing. */
export function advanceGame(
  before: TrackedGame | null,
  frame: GameFrame,
  { now, number, proNames }: GameContext,
): TrackedGame | null {
  const board = frame.scoreboard
  if (!isBelievable(board, before)) return null

  const was = before?.detail ?? {
    ...gameShape.empty,
    id: frame.id,
    mapVersion: mapVersionAt(now),
  }
  const heldSec = before?.header.clockSec ?? null
  const detail = board ? advanceDetail(was, heldSec, board, proNames) : was
  const clockSec = Math.floor(board?.clockSec ?? 0)
  const stillDeliveries =
    clockSec > 0 && clockSec === heldSec
      ? (before?.header.stillDeliveries ?? 0) + 1
      : 0
  // A side that comes zeroed keeps its kills, as its players keep their lines.
  const killsOf = (side: Side, held = 0): number =>
    board?.[side].kills || (board?.[side].players.some(isInPlay) ? 0 : held)
  return {
    detail,
    header: {
      id: frame.id,
      number,
      status: board && hasBegun(board) ? 'live' : 'draft',
      clockSec,
      radiantTeamId: frame.radiant.id,
      killsRadiant: killsOf('radiant', before?.header.killsRadiant),
      killsDire: killsOf('dire', before?.header.killsDire),
      netWorthLead: netWorthDiff(detail.players),
      spectators: frame.spectators,
      winner: null,
      stillDeliveries: Math.min(stillDeliveries, PAUSED_AFTER_DELIVERIES),
      startedAt: before?.header.startedAt ?? now,
      endedAt: null,
      updatedAt: now,
    },
  }
}
