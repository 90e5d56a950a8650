import { z } from 'zod'
import {
  BEST_OFS,
  GAME_STATUSES,
  MATCH_STATUSES,
  SIDES,
  TIERS,
} from '../model/series'

export const sideSchema = z.enum(SIDES)

export const teamSchema = z.object({
  id: z.string(),
  name: z.string(),
  tag: z.string(),
  logoUrl: z.string().nullable(),
  region: z.string(),
})

export const leagueSchema = z.object({
  id: z.string(),
  name: z.string(),
  tier: z.enum(TIERS),
  isFeatured: z.boolean(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
})

export const gameHeaderSchema = z.object({
  id: z.string(),
  matchId: z.string(),
  number: z.int(),
  status: z.enum(GAME_STATUSES),
  clockSec: z.int(),
  radiantTeamId: z.string(),
  killsRadiant: z.int(),
  killsDire: z.int(),
  netWorthLead: z.int().describe("Radiant's net worth less Dire's"),
  winner: sideSchema.nullable(),
  paused: z.boolean(),
  hasStats: z.boolean().describe('False when only the result is known'),
  updatedAt: z.iso.datetime(),
})

export const matchViewSchema = z.object({
  id: z.string(),
  leagueId: z.string(),
  teamAId: z.string().nullable(),
  teamBId: z.string().nullable(),
  bestOf: z.literal(BEST_OFS),
  scoreA: z.int(),
  scoreB: z.int(),
  scheduledAt: z.iso.datetime(),
  status: z.enum(MATCH_STATUSES),
  stage: z.string(),
  streamIds: z.array(z.string()),
  teamA: teamSchema.nullable(),
  teamB: teamSchema.nullable(),
  league: leagueSchema,
  viewers: z.int(),
  games: z.array(gameHeaderSchema),
})

const matches = z.array(matchViewSchema)

export const liveReplySchema = z.object({ matches })
export const matchPageSchema = z.object({
  matches,
  next: z.string().nullable().describe('Pass it as `cursor` for the next page'),
})
export const searchReplySchema = z.object({
  teams: z.array(teamSchema),
  leagues: z.array(leagueSchema),
  matches,
})
export const teamReplySchema = z.object({ team: teamSchema, matches })
export const leagueReplySchema = z.object({ league: leagueSchema, matches })

const standing = z.object({
  team: teamSchema,
  wins: z.int(),
  losses: z.int(),
  draws: z.int(),
})
const group = z.object({ name: z.string(), standings: z.array(standing) })
export const featuredReplySchema = z.object({
  event: z
    .object({ league: leagueSchema, groups: z.array(group), matches })
    .nullable(),
})

export type GameHeaderView = z.infer<typeof gameHeaderSchema>
export type MatchView = z.infer<typeof matchViewSchema>
export type MatchPage = z.infer<typeof matchPageSchema>
export type SearchReply = z.infer<typeof searchReplySchema>
export type TeamReply = z.infer<typeof teamReplySchema>
export type LeagueReply = z.infer<typeof leagueReplySchema>
export type StandingsGroup = z.infer<typeof group>
export type FeaturedReply = z.infer<typeof featuredReplySchema>
