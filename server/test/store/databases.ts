import { beforeAll, describe } from 'vitest'
import type { Environment } from '../../src/runtime/settings'
import { describeWithPrograms } from '../support/needs'
import {
  POSTGRES_PROGRAMS,
  startPostgres,
  type Postgres,
} from '../support/postgres'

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

/** The same tests on each database. `newDatabase` gives the settings of an empty one. */
export function describeOnBoth(
  name: string,
  tests: (newDatabase: () => Promise<Environment>) => void,
) {
  describe(`${name}, embedded`, () => tests(async () => ({})))
  describeWithPostgres(`${name}, on PostgreSQL`, (postgres) =>
    tests(async () => ({ DATABASE_URL: await postgres().createDatabase() })),
  )
}
