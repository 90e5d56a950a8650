import type { Tier } from '@lmt/core/model/series'
import { z } from 'zod'
import type { LeagueInfo } from '../source'
import {
  longName,
  optionalTime,
  parseReply,
  readable,
  requiredId,
} from './fields'

const THE_INTERNATIONAL = 5

const tierOf = (tier: number): Tier =>
  tier >= 3 ? 'premium' : tier === 2 ? 'professional' : 'amateur'

/** A zeroed stub fails this, having no id and no name. */
export const leagueSchema = z
  .object({
    league_id: requiredId,
    name: longName.pipe(z.string().min(1)),
    tier: z.int().default(0),
    start_timestamp: optionalTime.catch(null),
    end_timestamp: optionalTime.catch(null),
    most_recent_activity: optionalTime.catch(null),
  })
  .transform((league): LeagueInfo => ({
    id: league.league_id,
    name: league.name,
    tier: tierOf(league.tier),
    isChampionship: league.tier === THE_INTERNATIONAL,
    startsAt: league.start_timestamp ?? 0,
    endsAt: league.end_timestamp ?? league.start_timestamp ?? 0,
    lastActiveAt: league.most_recent_activity ?? 0,
  }))

const listSchema = z.object({
  infos: readable(leagueSchema).refine((leagues) => leagues.length > 0),
})

export const parseLeagues = (text: string): LeagueInfo[] =>
  parseReply('GetLeagueInfoList', listSchema, text).infos
