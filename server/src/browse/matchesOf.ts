import type { MatchStatus, Series } from '@lmt/core/model/series'
import { sql, type Expression, type SqlBool } from 'kysely'
import type { Db } from '../store/database'
import { unpackSeries } from '../store/packed'

/** A condition on the `matches` table. */
export type Scope = Expression<SqlBool>

export const ofTeams = (ids: string[]): Scope =>
  sql`(team_a_id = any(${ids}) or team_b_id = any(${ids}))`

export const ofLeagues = (ids: string[]): Scope => sql`league_id = any(${ids})`

export const between = (ids: string[], rivalIds: string[]): Scope =>
  sql`(team_a_id = any(${ids}) and team_b_id = any(${rivalIds})
    or team_b_id = any(${ids}) and team_a_id = any(${rivalIds}))`

export const anyOf = (scopes: Scope[]): Scope =>
  sql`(${sql.join(scopes, sql` or `)})`

/** How many to take of each status. */
export type Quota = Record<Exclude<MatchStatus, 'cancelled'>, number>

/** The matches nearest to now: live ones, upcoming ones soonest first, then results newest first. */
export async function matchesOf(
  db: Db,
  scope: Scope,
  quota: Quota,
): Promise<Series[]> {
  const nearest = (status: keyof Quota): Expression<unknown> => {
    const order = sql.raw(status === 'scheduled' ? 'asc' : 'desc')
    return sql`(select id from scoped where status = ${status}
      order by scheduled_at ${order}, id ${order} limit ${quota[status]})`
  }
  // Narrowing to the scope first keeps the planner from walking every result for a team that has few.
  const { rows } = await sql<{ series: Uint8Array }>`
    with scoped as materialized (select id, status, scheduled_at from matches where ${scope})
    select series
    from unnest(array${nearest('live')} || array${nearest('scheduled')} || array${nearest('finished')})
      with ordinality as chosen (id, place)
    join matches using (id)
    order by place`.execute(db)
  return rows.map((row) => unpackSeries(row.series))
}
