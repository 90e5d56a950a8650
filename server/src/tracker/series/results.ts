import { revisionTime } from '@lmt/core/feed/fold'
import { otherSide } from '@lmt/core/game/sides'
import type { GameHeader } from '@lmt/core/model/series'
import type { GameResult } from '../../sources/source'
import { amend } from './amend'
import { finished, gamesOf, type Game } from './games'
import { POLLS } from './limits'
import { watching, type Match, type Moment } from './match'

export interface AwaitedGame {
  leagueId: string
  gameId: string
  /** False when the winner is known, and the result would only add sides and kills. */
  needsWinner: boolean
}

/** The games that have left the feed, or were never in it, and have no result yet. */
export function awaitedGames(match: Match): AwaitedGame[] {
  const { notes, watch } = match
  if (notes.games.every(({ result }) => result !== 'awaited')) return []
  return gamesOf(match)
    .filter(({ result }) => result === 'awaited')
    .filter(
      ({ header }) =>
        header.status === 'finished' || watch.absentPolls >= POLLS.leftFeed,
    )
    .map(({ id, header }) => ({
      leagueId: notes.leagueId,
      gameId: id,
      needsWinner: header.winner === null,
    }))
}

/** A game that was never in the feed learns its sides only now. */
function sidesOf(
  header: GameHeader,
  result: GameResult,
  { notes }: Match,
): Pick<GameHeader, 'radiantTeamId' | 'winner'> {
  const direTeamId = notes.teamIds.find(
    (id) => id !== header.radiantTeamId,
  ) as string
  const namesATeam =
    result.radiantTeamId !== null &&
    notes.teamIds.includes(result.radiantTeamId)
  const isSwapped =
    header.startedAt === null &&
    (namesATeam
      ? result.radiantTeamId === direTeamId
      : header.winner !== null && result.winner === otherSide(header.winner))
  const listedWinner =
    header.winner && isSwapped ? otherSide(header.winner) : header.winner
  return {
    radiantTeamId: isSwapped ? direTeamId : header.radiantTeamId,
    winner: result.winner ?? listedWinner,
  }
}

export function withResult(
  match: Match,
  gameId: string,
  result: GameResult,
  moment: Moment,
): Match {
  const time = revisionTime(match.state, moment.now)
  const conclude = (game: Game): Game =>
    finished({ ...game, result: result.winner ? 'scored' : 'unscored' }, time, {
      ...sidesOf(game.header, result, match),
      // The clock dates a game's stats, so a game that has them keeps its own.
      clockSec:
        game.header.startedAt === null
          ? result.durationSec || game.header.clockSec
          : game.header.clockSec,
      killsRadiant: result.kills?.radiant ?? game.header.killsRadiant,
      killsDire: result.kills?.dire ?? game.header.killsDire,
    })
  const games = gamesOf(match).map((game) =>
    game.id === gameId ? conclude(game) : game,
  )
  const amended = amend(match, { games }, moment)
  const [before, after] = [match.state.series, amended.state.series]
  const isNews = after.scoreA + after.scoreB > before.scoreA + before.scoreB
  return isNews ? watching(amended, { quietPolls: 0 }) : amended
}
