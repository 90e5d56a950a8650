import type { GameHeader, Series, Side, Team } from '../model/series'

export const otherSide = (side: Side): Side =>
  side === 'radiant' ? 'dire' : 'radiant'

/** Sides swap between games, so a team's figures are always looked up through its side. */
export const sideOfTeam = (
  game: Pick<GameHeader, 'radiantTeamId'>,
  teamId: string | undefined,
): Side => (game.radiantTeamId === teamId ? 'radiant' : 'dire')

export const killsOf = (
  game: Pick<GameHeader, 'killsRadiant' | 'killsDire'>,
  side: Side,
): number => (side === 'radiant' ? game.killsRadiant : game.killsDire)

export interface Contender {
  team: Team | null
  wins: number
}

/** The teams and their series wins by side. Before any game, team A stands as Radiant. */
export function contendersBySide(
  series: Pick<Series, 'teamA' | 'teamB' | 'scoreA' | 'scoreB'>,
  game: Pick<GameHeader, 'radiantTeamId'> | undefined,
): Record<Side, Contender> {
  const a = { team: series.teamA, wins: series.scoreA }
  const b = { team: series.teamB, wins: series.scoreB }
  const bIsRadiant =
    game !== undefined && game.radiantTeamId === series.teamB?.id
  return bIsRadiant ? { radiant: b, dire: a } : { radiant: a, dire: b }
}
