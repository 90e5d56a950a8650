import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, beforeAll, describe } from 'vitest'
import type { Environment } from '../../../src/runtime/settings'
import { describeWithPrograms } from '../../support/needs'
import {
  POSTGRES_PROGRAMS,
  startPostgres,
  type Postgres,
} from '../../support/postgres'

/** Runs the tests twice. `newDatabase` gives the settings of an empty one that outlives its backend. */
export function onBothDatabases(
  tests: (newDatabase: () => Promise<Environment>, isShared: boolean) => void,
) {
  describe('on the embedded database', () => {
    let root: string
    beforeAll(async () => {
      root = await mkdtemp(join(tmpdir(), 'lmt-alerts-'))
    })
    afterAll(() => rm(root, { recursive: true }))
    tests(async () => ({ DATA_DIR: await mkdtemp(join(root, 'data-')) }), false)
  })

  describeWithPrograms(...POSTGRES_PROGRAMS)('on a PostgreSQL server', () => {
    let postgres: Postgres
    beforeAll(async () => {
      postgres = await startPostgres()
    })
    afterAll(() => postgres.close())
    tests(async () => ({ DATABASE_URL: await postgres.createDatabase() }), true)
  })
}
