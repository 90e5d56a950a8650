import type { Series } from '@lmt/core/model/series'
import { sql } from 'kysely'
import { afterAll, beforeAll, beforeEach } from 'vitest'
import { sendAlerts } from '../../../src/alerts/outbox/sender'
import type { Relay, RelayCall } from '../../../src/alerts/relays/relay'
import { withAlertTables, type AlertsDb } from '../../../src/alerts/tables'
import type { Environment } from '../../../src/runtime/settings'
import { openTestContext } from '../../support/backend'
import { addFollowers } from './fans'

/** Teams 1 and 2 in league 9. */
export const MATCH = {
  id: 'm1',
  teamA: { id: '1', name: 'Abyss Wardens' },
  teamB: { id: '2', name: 'Copper Foxes' },
  league: { id: '9', name: 'Harbor League' },
} as Series

/** An outbox that is empty at the start of each test, and a sender that the test drives. */
export function useOutbox(newDatabase: () => Promise<Environment>) {
  let opened: Awaited<ReturnType<typeof openTestContext>>
  const calls: RelayCall[] = []
  const db = () => withAlertTables(opened.context.db)
  async function reset() {
    calls.length = 0
    await sql`truncate installs, follows, alert_outbox, alert_deliveries, demo_pushes`.execute(
      db(),
    )
  }
  const take: Relay = async (call) => {
    calls.push(call)
    return []
  }

  beforeAll(async () => {
    opened = await openTestContext({ env: await newDatabase() })
  })
  afterAll(() => opened.close())
  beforeEach(reset)

  return {
    db,
    reset,
    take,
    calls,
    pushed: () =>
      calls
        .flatMap(({ recipients }) =>
          recipients.map(({ installId }) => installId),
        )
        .sort(),
    addFollowers: (count: number, ...targets: string[]) =>
      addFollowers(opened.context.db, count, ...targets),
    goLive: (matchId = MATCH.id, minutesAgo = 0) =>
      db()
        .insertInto('alert_outbox')
        .values({
          match_id: matchId,
          live_at: new Date(Date.now() - minutesAgo * 60_000),
        })
        .execute(),
    send: ({
      relay = take,
      matches = [MATCH],
      through = db() as AlertsDb,
    } = {}) =>
      sendAlerts(
        { db: through, relay, matches: () => matches, onOutcome: () => {} },
        new AbortController().signal,
      ),
  }
}
