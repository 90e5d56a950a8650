import type { BestOf, GameHeader } from '@lmt/core/model/series'
import range from 'lodash/range'
import sum from 'lodash/sum'
import type { ScheduleNode } from '../../sources/source'
import type { Notes, Wins } from './match'

export type Score = [number, number]

export const isDecided = ([a, b]: Score, bestOf: BestOf): boolean =>
  Math.max(a, b) > bestOf / 2 || a + b >= bestOf

export const isOneWinFromDecided = ([a, b]: Score, bestOf: BestOf): boolean =>
  isDecided([a + 1, b], bestOf) || isDecided([a, b + 1], bestOf)

export const totalOf = (wins: Wins | null): number =>
  sum(Object.values(wins ?? {}))

const scoreIn = (wins: Wins, [a, b]: Notes['teamIds']): Score => [
  wins[a ?? ''] ?? 0,
  wins[b ?? ''] ?? 0,
]

const winsOfNode = ({ teamIds: [a, b], wins }: ScheduleNode): Wins =>
  a && b ? { [a]: wins[0], [b]: wins[1] } : {}

/** The schedule outranks the lobby, whose host types it in. */
export function bestOfIn({ node, lobbyBestOf }: Notes): BestOf {
  const stated = node?.bestOf ?? lobbyBestOf
  if (stated) return stated
  const [a, b] = node?.wins ?? [0, 0]
  if (Math.max(a, b) > 2 || a + b > 3) return 5
  if (node?.isCompleted && a + b === 1) return 1
  return node?.isCompleted && a === 1 && b === 1 ? 2 : 3
}

/** The scores that sources state without saying who won which game, the most trusted first. */
function claimedScores(notes: Notes, bestOf: BestOf): Score[] {
  const { node, teamIds, games } = notes
  const ofNode = node ? [scoreIn(winsOfNode(node), teamIds)] : []
  if (node?.isCompleted && sum(node.wins) > 0) return ofNode
  const ofLobbies = games
    .map(({ lobbyWins }) => scoreIn(lobbyWins ?? {}, teamIds))
    // A lobby is for a game still to be played, so a score that ends the series is a slip.
    .filter((score) => !isDecided(score, bestOf))
  return [...ofNode, ...ofLobbies.reverse()]
}

/**
 * Each game of the series is one slot, held by the team that won it: 0 for A, 1 for B.
 * Results take their slots first. A claimed score can then only fill slots that are still empty.
 */
export function scoreOf(games: GameHeader[], notes: Notes): Score {
  const bestOf = bestOfIn(notes)
  const slots = new Map<number, 0 | 1 | 'in play'>()
  const heldBy = (team: number, upTo: number): number =>
    [...slots].filter(([number, holder]) => holder === team && number <= upTo)
      .length

  for (const { number, status, winner, radiantTeamId } of games) {
    const aIsRadiant = radiantTeamId === notes.teamIds[0]
    if (winner) slots.set(number, (winner === 'radiant') === aIsRadiant ? 0 : 1)
    else if (status !== 'finished') slots.set(number, 'in play')
  }
  for (const [a, b] of claimedScores(notes, bestOf)) {
    const played = Math.min(a + b, bestOf)
    for (const number of range(1, played + 1))
      if (!slots.has(number)) slots.set(number, heldBy(0, played) < a ? 0 : 1)
  }

  let score: Score = [0, 0]
  for (const number of [...slots.keys()].sort((x, y) => x - y))
    if (!isDecided(score, bestOf))
      score = [heldBy(0, number), heldBy(1, number)]
  return score
}
