import {
  NO_HERO,
  type GameDetail,
  type GraphPoint,
  type Player,
} from '../model/game'

type Earner = Pick<Player, 'side' | 'netWorth' | 'xpm'>

const radiantLead = (
  players: Earner[],
  figureOf: (player: Earner) => number,
): number =>
  players.reduce(
    (lead, player) =>
      lead + (player.side === 'radiant' ? 1 : -1) * figureOf(player),
    0,
  )

export const netWorthDiff = (players: Earner[]): number =>
  radiantLead(players, ({ netWorth }) => netWorth)

/** The feed has no total XP, only its rate. Adding 0 turns -0 into 0. */
export const xpDiff = (players: Earner[], clockSec: number): number =>
  Math.round((radiantLead(players, ({ xpm }) => xpm) * clockSec) / 60) + 0

/** The present, which stands in for the minute under way. Null before there are heroes. */
export function graphNow(
  players: Player[],
  clockSec: number,
): GraphPoint | null {
  if (
    players.every(
      ({ heroId, netWorth }) => heroId === NO_HERO && netWorth === 0,
    )
  )
    return null
  return {
    minute: Math.ceil(clockSec / 60),
    netWorthDiff: netWorthDiff(players),
    xpDiff: xpDiff(players, clockSec),
  }
}

/** The graph so far, with the present as its last point. */
export function graphWithNow(
  { graph, players }: Pick<GameDetail, 'graph' | 'players'>,
  clockSec: number,
): GraphPoint[] {
  const now = graphNow(players, clockSec)
  return now ? [...graph.filter(({ minute }) => minute < now.minute), now] : []
}
