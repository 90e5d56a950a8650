import type { GameHeaderView, MatchView } from '../api/matches'
import { PAUSED_AFTER_DELIVERIES } from '../game/clock'
import type { GameHeader, Series } from '../model/series'

export function gameHeaderView(
  matchId: string,
  game: GameHeader,
): GameHeaderView {
  return {
    id: game.id,
    matchId,
    number: game.number,
    status: game.status,
    clockSec: game.clockSec,
    radiantTeamId: game.radiantTeamId,
    killsRadiant: game.killsRadiant,
    killsDire: game.killsDire,
    netWorthLead: game.netWorthLead,
    winner: game.winner,
    paused:
      game.status === 'live' && game.stillDeliveries >= PAUSED_AFTER_DELIVERIES,
    hasStats: game.startedAt !== null,
    updatedAt: new Date(game.updatedAt).toISOString(),
  }
}

export function matchView(
  series: Series,
  viewers = 0,
  streamIds: string[] = [],
): MatchView {
  return {
    id: series.id,
    leagueId: series.league.id,
    teamAId: series.teamA?.id ?? null,
    teamBId: series.teamB?.id ?? null,
    bestOf: series.bestOf,
    scoreA: series.scoreA,
    scoreB: series.scoreB,
    scheduledAt: new Date(series.scheduledAt).toISOString(),
    status: series.status,
    stage: series.stage,
    streamIds,
    teamA: series.teamA,
    teamB: series.teamB,
    league: series.league,
    viewers,
    games: series.games.map((game) => gameHeaderView(series.id, game)),
  }
}
