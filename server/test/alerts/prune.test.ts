import { expect, test } from 'vitest'
import { pruneAlerts } from '../../src/alerts/prune'
import { describeOnBothOnDisk } from '../support/databases'
import { MATCH, useOutbox } from './support/outbox'

const DAY_MINUTES = 24 * 60
const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * 60_000)

describeOnBothOnDisk('pruning alerts', (newDatabase) => {
  const { db, addFollowers, goLive, send } = useOutbox(newDatabase)
  const prune = () => pruneAlerts(db(), new AbortController().signal)

  test('records of pushes go once their alert has expired, and outbox rows after a week', async () => {
    await addFollowers(2100, 'team/1')
    await goLive('fresh')
    await goLive('expired')
    await goLive('ancient', 8 * DAY_MINUTES)
    await send({
      matches: ['fresh', 'expired'].map((id) => ({ ...MATCH, id })),
    })
    await db()
      .updateTable('alert_outbox')
      .set({ live_at: minutesAgo(31) })
      .where('match_id', '=', 'expired')
      .execute()

    await prune()
    const matchesIn = (table: 'alert_deliveries' | 'alert_outbox') =>
      db()
        .selectFrom(table)
        .select('match_id')
        .distinct()
        .orderBy('match_id')
        .execute()
    expect(await matchesIn('alert_deliveries')).toEqual([{ match_id: 'fresh' }])
    expect(await matchesIn('alert_outbox')).toEqual([
      { match_id: 'expired' },
      { match_id: 'fresh' },
    ])
  })

  test('an install goes only when it is long unseen and can get no alert', async () => {
    const [waiting, uninstalled] = await addFollowers(2, 'team/1')
    await addFollowers(1)
    await db()
      .updateTable('installs')
      .set({ seen_at: minutesAgo(31 * DAY_MINUTES) })
      .execute()
    await db()
      .updateTable('installs')
      .set({ push_token: null })
      .where('id', '=', uninstalled!)
      .execute()
    const [recent] = await addFollowers(1)

    await prune()
    const left = await db().selectFrom('installs').select('id').execute()
    expect(left.map(({ id }) => id).sort()).toEqual([waiting, recent].sort())
  })
})
