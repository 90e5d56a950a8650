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

/** The graph so far. Its last point is the present, which stands in for the minute under way. */
export function graphWithNow(
  { graph, players }: Pick<GameDetail, 'graph' | 'players'>,
  clockSec: number,
): GraphPoint[] {
  if (
    players.every(
      ({ heroId, netWorth }) => heroId === NO_HERO && netWorth === 0,
    )
  )
    return []
  const minute = Math.ceil(clockSec / 60)
  return [
    ...graph.filter((point) => point.minute < minute),
    {
      minute,
      netWorthDiff: netWorthDiff(players),
      xpDiff: xpDiff(players, clockSec),
    },
  ]
}
