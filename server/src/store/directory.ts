import { searchKey } from '@lmt/core/text/words'
import type { LeagueInfo, TeamInfo } from '../sources/source'
import type { Db } from './database'
import type { Tables } from './tables'
import { upsert } from './upsert'

export const teamOfRow = (row: Tables['teams']): TeamInfo => ({
  id: row.id,
  name: row.name,
  tag: row.tag,
  region: row.region,
  logoSource: row.logo_source,
})

export const leagueOfRow = (row: Tables['leagues']): LeagueInfo => ({
  id: row.id,
  name: row.name,
  tier: row.tier,
  isChampionship: row.is_championship,
  startsAt: row.starts_at.getTime(),
  endsAt: row.ends_at.getTime(),
  lastActiveAt: row.last_active_at.getTime(),
})

export const writeTeams = (db: Db, teams: TeamInfo[]): Promise<void> =>
  upsert(
    db,
    'teams',
    teams.map((team) => ({
      id: team.id,
      name: team.name,
      tag: team.tag,
      region: team.region,
      logo_source: team.logoSource,
      search_key: searchKey(team.name),
      tag_key: searchKey(team.tag),
    })),
  )

export const writeLeagues = (db: Db, leagues: LeagueInfo[]): Promise<void> =>
  upsert(
    db,
    'leagues',
    leagues.map((league) => ({
      id: league.id,
      name: league.name,
      tier: league.tier,
      is_championship: league.isChampionship,
      starts_at: new Date(league.startsAt),
      ends_at: new Date(league.endsAt),
      last_active_at: new Date(league.lastActiveAt),
      search_key: searchKey(league.name),
    })),
  )

export async function readTeams(db: Db): Promise<TeamInfo[]> {
  return (await db.selectFrom('teams').selectAll().execute()).map(teamOfRow)
}

export async function readLeagues(db: Db): Promise<LeagueInfo[]> {
  return (await db.selectFrom('leagues').selectAll().execute()).map(leagueOfRow)
}

/** The leagues that could be featured at some time: the championships, and the operator's choice. */
export async function readFeaturable(
  db: Db,
  chosenId: string | undefined,
): Promise<LeagueInfo[]> {
  const rows = await db
    .selectFrom('leagues')
    .selectAll()
    .where((eb) =>
      chosenId ? eb('id', '=', chosenId) : eb('is_championship', '=', true),
    )
    .orderBy('id')
    .execute()
  return rows.map(leagueOfRow)
}
