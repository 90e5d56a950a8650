// The games of one match: their order, their numbers, and which of them were remade.
import type { GameHeader } from '@lmt/core/model/series'
import type { ScheduleNode } from '../../sources/source'
import { OPENING_SEC, WINNABLE } from './limits'
import type { GameNotes, Match, Wins } from './match'
import { totalOf } from './score'

export interface Game extends GameNotes {
  header: GameHeader
}

/** Valve's game ids rise with time. */
export const compareGameIds = (a: string, b: string): number =>
  a.length - b.length || Number(a > b) - Number(a < b)

export function gamesOf({ state, notes }: Match): Game[] {
  const headers = [...state.series.games, ...notes.remade]
  return notes.games.map((game) => ({
    ...game,
    header: headers.find(({ id }) => id === game.id) as GameHeader,
  }))
}

/** `time` is that of the revision being made. A game that has already ended keeps its end. */
export const finished = (
  game: Game,
  time: number,
  known: Partial<GameHeader> = {},
): Game => ({
  ...game,
  header: {
    ...game.header,
    ...known,
    status: 'finished',
    endedAt: game.header.endedAt ?? time,
  },
})

const looksWon = ({ clockSec, netWorthLead }: GameHeader): boolean =>
  clockSec >= WINNABLE.clockSec ||
  (clockSec >= OPENING_SEC && Math.abs(netWorthLead) >= WINNABLE.lead)

/** Whether a lobby that shows `nextWins` is playing this game over again. */
export function isReplayedBy(
  { header, result, lobbyWins }: Game,
  nextWins: Wins,
): boolean {
  if (header.winner !== null || lobbyWins === null) return false
  const [before, after] = [totalOf(lobbyWins), totalOf(nextWins)]
  if (after > before) return false
  // Many hosts leave the score at 0-0 all series, so only a kept score proves anything.
  const isScoreRepeated = before > 0 && after === before
  return result === 'unscored' || !looksWon(header) || isScoreRepeated
}

const placeIn = (node: ScheduleNode | null, game: Game): number =>
  node?.games.findIndex(({ id }) => id === game.id) ?? -1

/** `number` is the one that the game would get. */
function wasRemade(
  game: Game,
  number: number,
  later: Game[],
  node: ScheduleNode | null,
): boolean {
  if (game.header.winner !== null || placeIn(node, game) >= 0) return false
  const isPassedOver = later.some((other) => {
    const place = placeIn(node, other)
    return place >= 0 && place < number
  })
  const isLastPossible = number >= (node?.bestOf ?? Infinity)
  const nextWins = later[0]?.lobbyWins
  return (
    isPassedOver ||
    (nextWins != null && (isLastPossible || isReplayedBy(game, nextWins)))
  )
}

/** Numbers the games that count. The schedule's list outranks the score that a lobby showed. */
export function arrange(
  games: Game[],
  node: ScheduleNode | null,
): { counted: GameHeader[]; remade: GameHeader[] } {
  const counted: GameHeader[] = []
  const remade: GameHeader[] = []
  for (const [index, game] of games.entries()) {
    const next = (counted.at(-1)?.number ?? 0) + 1
    const number = Math.max(next, placeIn(node, game) + 1 || game.leastNumber)
    if (wasRemade(game, number, games.slice(index + 1), node))
      remade.push(game.header)
    else counted.push({ ...game.header, number })
  }
  return { counted, remade }
}
