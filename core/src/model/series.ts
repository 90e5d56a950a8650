export const SIDES = ['radiant', 'dire'] as const
export const TIERS = ['amateur', 'professional', 'premium'] as const
export const MATCH_STATUSES = [
  'scheduled',
  'live',
  'finished',
  'cancelled',
] as const
export const GAME_STATUSES = ['draft', 'live', 'finished'] as const
export const BEST_OFS = [1, 2, 3, 5] as const

export type Side = (typeof SIDES)[number]
export type Tier = (typeof TIERS)[number]
export type MatchStatus = (typeof MATCH_STATUSES)[number]
export type GameStatus = (typeof GAME_STATUSES)[number]
export type BestOf = (typeof BEST_OFS)[number]

export interface Team {
  id: string
  name: string
  tag: string
  /** A path on the backend, never the source's own address. */
  logoUrl: string | null
  region: string
}

export interface League {
  id: string
  name: string
  tier: Tier
  isFeatured: boolean
  /** YYYY-MM-DD, in UTC. */
  startDate: string
  endDate: string
}

/** What lists and the game picker need of a game. Times are the server's, in ms. */
export interface GameHeader {
  id: string
  number: number
  status: GameStatus
  clockSec: number
  radiantTeamId: string
  killsRadiant: number
  killsDire: number
  /** Radiant's net worth less Dire's. */
  netWorthLead: number
  spectators: number
  winner: Side | null
  /** Deliveries in a row that did not move a running clock, up to PAUSED_AFTER_DELIVERIES. */
  stillDeliveries: number
  /** The time of the game's first revision. Null when only its result is known. */
  startedAt: number | null
  /** The time of the revision that finished it. */
  endedAt: number | null
  /** When the source last delivered the game. */
  updatedAt: number
}

/** A match: one series of games between two teams. */
export interface Series {
  id: string
  league: League
  /** Null until the bracket names the team. */
  teamA: Team | null
  teamB: Team | null
  /** The group or bracket's name; empty when the match was never scheduled. */
  stage: string
  /** Whether the stage is a round robin or Swiss group, which has standings. */
  stageHasTable: boolean
  bestOf: BestOf
  scoreA: number
  scoreB: number
  scheduledAt: number
  status: MatchStatus
  /** By number. A game that no source named is absent, so numbers can skip. */
  games: GameHeader[]
}
