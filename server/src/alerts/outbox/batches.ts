import type { Series } from '@lmt/core/model/series'
import { sql } from 'kysely'
import type { Recipient, RelayCall } from '../relays/relay'
import type { AlertsDb } from '../tables'
import { pageOfFollowers } from './followers'
import { ALERT_LIFETIME_MS, pushFor } from './push'

const BATCH_SIZE = 1000

export interface Batch {
  call: RelayCall
  /** Where the alert stood before this batch. */
  fromId: string
}

/**
 * Takes the next batch of the oldest unfinished alert among these matches. Its
 * pushes are recorded as sent before anyone can post them, so a crash can lose
 * a batch but never repeat one. Null when nothing is due, or other senders hold it.
 */
export async function claimBatch(
  db: AlertsDb,
  matches: Series[],
): Promise<Batch | null> {
  if (matches.length === 0) return null
  return db.transaction().execute(async (tx) => {
    const alert = await tx
      .selectFrom('alert_outbox')
      .selectAll()
      .where('next_install_id', 'is not', null)
      .where('live_at', '>', new Date(Date.now() - ALERT_LIFETIME_MS))
      .where(sql<boolean>`match_id = any(${matches.map(({ id }) => id)})`)
      .orderBy('live_at')
      .limit(1)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst()
    if (!alert) return null

    const series = matches.find(({ id }) => id === alert.match_id)!
    const fromId = alert.next_install_id!
    const page = await pageOfFollowers(tx, series, fromId, BATCH_SIZE + 1)
    await tx
      .updateTable('alert_outbox')
      .set({ next_install_id: page[BATCH_SIZE] ?? null })
      .where('match_id', '=', series.id)
      .execute()
    const recipients = await record(tx, series.id, page.slice(0, BATCH_SIZE))
    return { call: { ...pushFor(series, alert.live_at), recipients }, fromId }
  })
}

/** Records the installs that can take a push and have not had this one, and returns them. */
async function record(
  db: AlertsDb,
  matchId: string,
  installIds: string[],
): Promise<Recipient[]> {
  const { rows } = await sql<Recipient>`
    with recorded as (
      insert into alert_deliveries (match_id, install_id)
      select ${matchId}, id from installs
      where id = any(${installIds}) and notifications_enabled and push_token is not null
      on conflict do nothing
      returning install_id
    )
    select install_id as "installId",
      (select push_token from installs where id = install_id) as "pushToken"
    from recorded
  `.execute(db)
  return rows
}

/** Undoes the claim of a batch that surely did not arrive, so that any sender can take it again. */
export async function releaseBatch(
  db: AlertsDb,
  { call, fromId }: Batch,
): Promise<void> {
  const installIds = call.recipients.map(({ installId }) => installId)
  await db.transaction().execute(async (tx) => {
    // The outbox row is locked first, as in a claim, so the two can't deadlock.
    await tx
      .updateTable('alert_outbox')
      .set({ next_install_id: sql`least(next_install_id, ${fromId})` })
      .where('match_id', '=', call.matchId)
      .execute()
    await tx
      .deleteFrom('alert_deliveries')
      .where('match_id', '=', call.matchId)
      .where(sql<boolean>`install_id = any(${installIds})`)
      .execute()
  })
}
