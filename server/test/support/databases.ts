import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { beforeAll, describe } from 'vitest'
import type { Environment } from '../../src/runtime/settings'
import { describeWithPrograms } from './needs'
import { POSTGRES_PROGRAMS, startPostgres, type Postgres } from './postgres'

/** Tests that share one PostgreSQL server. */
export function describeWithPostgres(
  name: string,
  tests: (postgres: () => Postgres) => void,
) {
  describeWithPrograms(...POSTGRES_PROGRAMS)(name, () => {
    let postgres: Postgres
    beforeAll(async () => {
      postgres = await startPostgres()
      return postgres.close
    })
    tests(() => postgres)
  })
}

/** Settings for a data folder of its own, removed after the suite. */
function dataFolders() {
  let root: string
  beforeAll(async () => {
    root = await mkdtemp(join(tmpdir(), 'lmt-data-'))
    return () => rm(root, { recursive: true })
  })
  return async () => ({ DATA_DIR: await mkdtemp(join(root, 'data-')) })
}

type Tests = (
  newDatabase: () => Promise<Environment>,
  isShared: boolean,
) => void

const onBoth =
  (embedded: () => () => Promise<Environment>) =>
  (name: string, tests: Tests) => {
    describe(`${name}, embedded`, () => tests(embedded(), false))
    describeWithPostgres(`${name}, on PostgreSQL`, (postgres) =>
      tests(
        async () => ({ DATABASE_URL: await postgres().createDatabase() }),
        true,
      ),
    )
  }

/** The same tests on each database. `newDatabase` gives the settings of an empty one. */
export const describeOnBoth = onBoth(() => async () => ({}))

/** The same, with an embedded database that outlives its backend. */
export const describeOnBothOnDisk = onBoth(dataFolders)
