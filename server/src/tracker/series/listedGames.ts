// The games that a schedule's node lists, set against those that the live feed showed.
import { PAUSED_AFTER_DELIVERIES } from '@lmt/core/game/clock'
import { sideOfTeam } from '@lmt/core/game/sides'
import type { ScheduleNode } from '../../sources/source'
import { compareGameIds, finished, type Game } from './games'
import { POLLS } from './limits'
import { gameInPlay, type Match, type Moment } from './match'

type Listed = ScheduleNode['games'][number]

/** The feed's last frame of a game comes a little before its end. */
const LAST_FRAME_SEC = 10

/**
 * The live feed runs up to 15 minutes behind the schedule. While it is still playing a game,
 * the node is cut back to before that game. A game that only lingers holds nothing back.
 */
export function inStepWithFeed(
  node: ScheduleNode,
  match: Match,
  { now, pollMs }: Moment,
): ScheduleNode {
  const game = gameInPlay(match)
  const listed = node.games.find(({ id }) => id === game?.id)
  if (!game || !listed) return node
  const { absentPolls, stalledPolls } = match.watch
  const isDelivered =
    absentPolls < POLLS.leftFeed &&
    now - game.updatedAt <= POLLS.freshDelivery * pollMs
  // A clock that stands still short of the end is more likely a pause.
  const isAtItsEnd = game.clockSec >= listed.durationSec - LAST_FRAME_SEC
  const lingers =
    stalledPolls >= (isAtItsEnd ? PAUSED_AFTER_DELIVERIES : POLLS.absence)
  if (!isDelivered || lingers) return node

  const games = node.games.slice(0, node.games.indexOf(listed))
  const winsOf = (teamId: string | null): number =>
    games.filter((game) => game.winnerTeamId === teamId).length
  return {
    ...node,
    games,
    wins: [winsOf(node.teamIds[0]), winsOf(node.teamIds[1])],
    isCompleted: false,
  }
}

/** Until its result says which side was which, the first team stands as Radiant. */
const unseenGame = (
  { id, durationSec }: Listed,
  radiantTeamId: string,
  time: number,
): Game => ({
  id,
  lobbyWins: null,
  leastNumber: 1,
  result: 'awaited',
  header: {
    id,
    number: 1,
    status: 'finished',
    clockSec: durationSec,
    radiantTeamId,
    killsRadiant: 0,
    killsDire: 0,
    netWorthLead: 0,
    spectators: 0,
    winner: null,
    stillDeliveries: 0,
    startedAt: null,
    endedAt: time,
    updatedAt: time,
  },
})

/** Adds the games that were missed, and gives a winner to each that has no result of its own. */
export function withListedGames(
  known: Game[],
  listed: Listed[],
  firstTeamId: string,
  time: number,
): Game[] {
  const games = [...known]
  let after = -1
  for (const entry of listed) {
    let index = games.findIndex(({ id }) => id === entry.id)
    if (index < 0) {
      const later = games.findIndex(
        ({ id }, place) => place > after && compareGameIds(id, entry.id) > 0,
      )
      index = later < 0 ? games.length : later
      games.splice(index, 0, unseenGame(entry, firstTeamId, time))
    }
    const game = games[index] as Game
    const { header, result } = game
    const isTold = entry.winnerTeamId !== null && result !== 'scored'
    games[index] = finished(game, time, {
      winner: isTold
        ? sideOfTeam(header, entry.winnerTeamId ?? '')
        : header.winner,
    })
    after = index
  }
  // A game that another has followed is over, whatever became of its result.
  return games.map((game, index) =>
    index < games.length - 1 ? finished(game, time) : game,
  )
}
