import type { TargetType } from '@lmt/core/model/follow'
import type { Series } from '@lmt/core/model/series'
import { sql, type Expression } from 'kysely'
import type { AlertsDb } from '../tables'

/** The ids of the installs that asked for a match's alert, in order, from `fromId` on. */
export async function pageOfFollowers(
  db: AlertsDb,
  { teamA, teamB, league }: Series,
  fromId: string,
  size: number,
): Promise<string[]> {
  // Each target is cut to a page first, so a page costs the same however many follow.
  const pageOf = (
    type: TargetType,
    id: string | undefined,
  ): Expression<unknown> => sql`(
    select install_id from follows
    where notify and target_type = ${type} and target_id = ${id ?? null}
      and install_id >= ${fromId}
    order by install_id limit ${size}
  )`
  const { rows } = await sql<{ install_id: string }>`
    ${pageOf('team', teamA?.id)}
    union ${pageOf('team', teamB?.id)}
    union ${pageOf('league', league.id)}
    order by install_id limit ${size}
  `.execute(db)
  return rows.map((row) => row.install_id)
}
