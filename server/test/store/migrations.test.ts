import { sql } from 'kysely'
import { expect, it, onTestFinished } from 'vitest'
import { openTestContext } from '../support/backend'

/** A database that has run a migration opens only while its name exists. Add to the end. */
const RELEASED = ['0001-matches', '0002-alerts']

it('keeps the names and the order of released migrations', async () => {
  const { store, close } = await openTestContext()
  onTestFinished(close)
  const { rows } = await sql<{ name: string }>`
    select name from kysely_migration order by name`.execute(store.db)
  expect(rows.slice(0, RELEASED.length).map(({ name }) => name)).toEqual(
    RELEASED,
  )
})
