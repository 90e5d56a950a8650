import type { InstallBody } from '@lmt/core/api/install'
import type { AlertsDb } from '../tables'

/** Creates or updates the install. What is left out stays as it is. In a transaction, this locks the install. */
export async function saveInstall(
  db: AlertsDb,
  id: string,
  settings: Partial<InstallBody> = {},
): Promise<void> {
  const columns = {
    push_token: settings.pushToken,
    notifications_enabled: settings.notificationsEnabled,
    data_saver: settings.dataSaver,
    time_format: settings.timeFormat,
    seen_at: new Date(),
  }
  await db
    .insertInto('installs')
    .values({ id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute()
}

/** An install that has sent a new token since then keeps it. */
export async function clearTokens(
  db: AlertsDb,
  rejected: { installId: string; pushToken: string }[],
): Promise<void> {
  if (rejected.length === 0) return
  await db
    .updateTable('installs')
    .set({ push_token: null })
    .where(
      'id',
      'in',
      rejected.map(({ installId }) => installId),
    )
    .where(
      'push_token',
      'in',
      rejected.map(({ pushToken }) => pushToken),
    )
    .execute()
}
