import { DAY_MS } from '@lmt/core/time'
import { sql, type RawBuilder } from 'kysely'
import { ALERT_LIFETIME_MS } from './outbox/push'
import type { AlertsDb } from './tables'

/** The embedded database runs on the event loop, where polls are waiting. */
const CHUNK_SIZE = 1000

/** An outbox row stays this long, so that its match can't be announced again. */
const OUTBOX_KEPT_MS = 7 * DAY_MS
const UNREACHABLE_INSTALL_KEPT_MS = 30 * DAY_MS

/** Deletes what no alert needs any more. An install that comes back sends its follows again. */
export async function pruneAlerts(
  db: AlertsDb,
  signal: AbortSignal,
): Promise<void> {
  const ago = (ms: number): Date => new Date(Date.now() - ms)

  async function deleteInChunks(
    table: string,
    isOld: RawBuilder<unknown>,
  ): Promise<void> {
    let deleted = CHUNK_SIZE
    while (deleted === CHUNK_SIZE && !signal.aborted) {
      const { numAffectedRows } = await sql`
        delete from ${sql.table(table)} where ctid = any(array(
          select ctid from ${sql.table(table)} where ${isOld} limit ${CHUNK_SIZE}
        ))
      `.execute(db)
      deleted = Number(numAffectedRows)
    }
  }

  // Twice the lifetime leaves room for a sender whose clock is behind.
  await deleteInChunks(
    'alert_deliveries',
    sql`match_id not in (
      select match_id from alert_outbox where live_at > ${ago(2 * ALERT_LIFETIME_MS)}
    )`,
  )
  await deleteInChunks('alert_outbox', sql`live_at < ${ago(OUTBOX_KEPT_MS)}`)
  await deleteInChunks('demo_pushes', sql`expires_at < ${ago(0)}`)
  await deleteInChunks(
    'installs',
    sql`seen_at < ${ago(UNREACHABLE_INSTALL_KEPT_MS)} and (
      push_token is null or not exists (select from follows where install_id = installs.id)
    )`,
  )
}
