import { idSchema } from '@lmt/core/api/id'
import createError from 'http-errors'
import { z } from 'zod'
import type { LeagueInfo, TeamInfo } from '../sources/source'
import type { Db } from '../store/database'
import { leagueOfRow, teamOfRow } from '../store/directory'

export const idParamsSchema = z.object({
  id: idSchema('an id, such as 2163'),
})

export async function requireTeam(db: Db, id: string): Promise<TeamInfo> {
  const row = await db
    .selectFrom('teams')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst()
  if (!row) throw createError(404, `There is no team ${id}`)
  return teamOfRow(row)
}

export async function requireLeague(db: Db, id: string): Promise<LeagueInfo> {
  const row = await db
    .selectFrom('leagues')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst()
  if (!row) throw createError(404, `There is no league ${id}`)
  return leagueOfRow(row)
}
