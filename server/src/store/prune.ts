import { DAY_MS, HOUR_MS } from '@lmt/core/time'
import type { Db } from './database'

export const REWIND_DAYS = 14
/** Twitch allows its data to be kept for 24 hours. */
export const CASTS_KEPT_MS = 23 * HOUR_MS
/** About 25,000 rows, so that a long pause's arrears never hold up the next poll. */
const MATCHES_AT_ONCE = 10

/** Clears the rewind data of some old matches, and says whether more may be waiting. */
export async function pruneRewind(db: Db, now: number): Promise<boolean> {
  const due = db
    .selectFrom('matches')
    .select('id')
    .where('has_rewind', '=', true)
    .where('status', 'in', ['finished', 'cancelled'])
    .where('changed_at', '<', new Date(now - REWIND_DAYS * DAY_MS))
    .limit(MATCHES_AT_ONCE)
  const pruned = await db
    .updateTable('matches')
    .set({ has_rewind: false })
    .where('id', 'in', due)
    .returning('id')
    .execute()
  if (pruned.length === 0) return false
  const ids = pruned.map(({ id }) => id)
  await db.deleteFrom('revisions').where('match_id', 'in', ids).execute()
  await db
    .deleteFrom('folds')
    .using('matches')
    .where('folds.match_id', 'in', ids)
    .whereRef('matches.id', '=', 'folds.match_id')
    .whereRef('folds.seq', '<', 'matches.seq')
    .execute()
  return ids.length === MATCHES_AT_ONCE
}

export async function pruneCasts(db: Db, now: number): Promise<void> {
  await db
    .deleteFrom('casts')
    .where('saved_at', '<', new Date(now - CASTS_KEPT_MS))
    .execute()
}
