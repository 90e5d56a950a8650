import { z } from 'zod'
import type { TeamInfo } from '../source'
import {
  logoUrl,
  optionalId,
  parseReply,
  readable,
  requiredId,
  shortName,
} from './fields'

const REGIONS: Record<number, string> = {
  1: 'NA',
  2: 'SA',
  3: 'WEU',
  4: 'EEU',
  5: 'China',
  6: 'SEA',
}

const teamSchema = z
  .object({
    team_id: optionalId,
    name: shortName.catch(''),
    tag: shortName.catch(''),
    region: z.int().catch(0),
    url_logo: logoUrl,
  })
  .nullable()

/** Null for anything but the team that was asked for. */
export function parseTeam(text: string, id: string): TeamInfo | null {
  const team = parseReply('GetSingleTeamInfo', teamSchema, text)
  if (team?.team_id !== id) return null
  return {
    id,
    name: team.name,
    tag: team.tag,
    region: REGIONS[team.region] ?? '',
    logoSource: team.url_logo,
  }
}

const playersSchema = z.object({
  player_infos: readable(
    z.object({
      account_id: requiredId,
      name: shortName.pipe(z.string().min(1)),
    }),
  ),
})

export function parseProNames(text: string): Map<string, string> {
  const players = parseReply(
    'GetProPlayerInfo',
    playersSchema,
    text,
  ).player_infos
  return new Map(players.map((player) => [player.account_id, player.name]))
}
