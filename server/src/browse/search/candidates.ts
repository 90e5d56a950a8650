// The database narrows a search to its likeliest names, which are then ranked with more care.
import { searchKey } from '@lmt/core/text/words'
import { sql, type Expression, type SqlBool } from 'kysely'
import uniq from 'lodash/uniq'
import type { LeagueInfo, TeamInfo } from '../../sources/source'
import type { Db } from '../../store/database'
import { leagueOfRow, teamOfRow } from '../../store/directory'
import { termsOf } from './terms'

const MOST_CANDIDATES = 100
const TIER_PLACE = sql`case tier when 'premium' then 3 when 'professional' then 2 else 1 end`

/** Terms hold only letters and digits, so none is a wildcard. Text with neither is sought as it is. */
function holds(column: string, text: string): Expression<SqlBool> {
  const tests = uniq(termsOf(text)).map(
    (term) => sql`${sql.ref(column)} like ${`%${term}%`}`,
  )
  return tests.length > 0
    ? sql`(${sql.join(tests, sql` and `)})`
    : sql`strpos(name, ${text}) > 0`
}

/** Names typed in full come first, then tags, then beginnings. `text` can be a part of `search`. */
export async function teamCandidates(
  db: Db,
  text: string,
  search = text,
): Promise<TeamInfo[]> {
  const key = searchKey(text)
  const rows = await db
    .selectFrom('teams')
    .selectAll()
    .where(({ or }) => or([holds('search_key', text), holds('tag_key', text)]))
    .orderBy(
      sql`case
        when strpos(${searchKey(search)}, search_key) > 0 then 0
        when tag_key = ${key} then 1
        when tag_key like ${`${key}%`} or search_key like ${`${key}%`} or search_key like ${`team${key}%`} then 2
        else 3 end`,
    )
    .orderBy(sql`octet_length(search_key)`)
    .limit(MOST_CANDIDATES)
    .execute()
  return rows.map(teamOfRow)
}

export async function leagueCandidates(
  db: Db,
  text: string,
): Promise<LeagueInfo[]> {
  const rows = await db
    .selectFrom('leagues')
    .selectAll()
    .where(holds('search_key', text))
    .orderBy(sql`search_key = ${searchKey(text)}`, 'desc')
    .orderBy(TIER_PLACE, 'desc')
    .orderBy('starts_at', 'desc')
    .limit(MOST_CANDIDATES)
    .execute()
  return rows.map(leagueOfRow)
}

/** How high each team has played of late, by id. It tells a famous team from its namesakes. */
export async function teamTiers(
  db: Db,
  teams: TeamInfo[],
): Promise<Map<string, number>> {
  const latestAs = (column: string): Expression<unknown> =>
    sql`(select league_id from matches where ${sql.ref(column)} = team.id
      order by scheduled_at desc limit 1)`
  const { rows } = await sql<{ id: string; place: number }>`
    select team.id, (
      select coalesce(max(${TIER_PLACE}), 0) from leagues
      where id in (${latestAs('team_a_id')}, ${latestAs('team_b_id')})
    ) as place
    from unnest(${teams.map(({ id }) => id)}::text[]) as team (id)`.execute(db)
  return new Map(rows.map(({ id, place }) => [id, place]))
}
