import type { FollowBody, HeldFollow } from '@lmt/core/api/install'
import { MAX_FOLLOWS, type Target } from '@lmt/core/model/follow'
import createError from 'http-errors'
import { sql } from 'kysely'
import type { AlertsDb } from '../tables'
import { saveInstall } from './installs'

const TARGET_TABLES = { team: 'teams', league: 'leagues' } as const

export async function saveFollow(
  db: AlertsDb,
  installId: string,
  { targetType, targetId, notify }: FollowBody,
): Promise<void> {
  const target = await db
    .selectFrom(TARGET_TABLES[targetType])
    .select('id')
    .where('id', '=', targetId)
    .executeTakeFirst()
  if (!target) throw createError(404, `No ${targetType} has the id ${targetId}`)

  await db.transaction().execute(async (tx) => {
    // The install's lock keeps parallel requests from passing the limit together.
    await saveInstall(tx, installId)
    await tx
      .insertInto('follows')
      .values({
        install_id: installId,
        target_type: targetType,
        target_id: targetId,
        notify,
      })
      .onConflict((conflict) =>
        conflict.constraint('follows_pkey').doUpdateSet({ notify }),
      )
      .execute()
    const { count } = await tx
      .selectFrom('follows')
      .select(sql<number>`count(*)::int`.as('count'))
      .where('install_id', '=', installId)
      .executeTakeFirstOrThrow()
    if (count > MAX_FOLLOWS) {
      throw createError(
        409,
        `An install can have ${MAX_FOLLOWS} follows at most`,
      )
    }
  })
}

export async function removeFollow(
  db: AlertsDb,
  installId: string,
  { targetType, targetId }: Target,
): Promise<void> {
  await db
    .deleteFrom('follows')
    .where('install_id', '=', installId)
    .where('target_type', '=', targetType)
    .where('target_id', '=', targetId)
    .execute()
}

/** Oldest first, and named, so that a phone can rebuild a damaged list from them. */
export async function listFollows(
  db: AlertsDb,
  installId: string,
): Promise<HeldFollow[]> {
  const name = sql<string>`coalesce(
    case target_type
      when 'team' then (select name from teams where id = target_id)
      else (select name from leagues where id = target_id)
    end,
    target_id
  )`
  const rows = await db
    .selectFrom('follows')
    .select([
      'target_type',
      'target_id',
      'notify',
      'created_at',
      name.as('name'),
    ])
    .where('install_id', '=', installId)
    .orderBy('created_at')
    .execute()
  return rows.map((row) => ({
    targetType: row.target_type,
    targetId: row.target_id,
    notify: row.notify,
    name: row.name,
    createdAt: row.created_at.toISOString(),
  }))
}
