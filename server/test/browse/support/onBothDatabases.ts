import { afterAll, beforeAll, describe } from 'vitest'
import { describeWithPrograms } from '../../support/needs'
import { POSTGRES_PROGRAMS, startPostgres } from '../../support/postgres'
import { openShelf } from './shelf'

/** Runs a suite on each database, with a shelf that holds `contents`. */
export function onBothDatabases(contents, suite) {
  const withShelf = (startServer) => () => {
    const shelf = {}
    let server
    beforeAll(async () => {
      server = await startServer?.()
      const env = server && { DATABASE_URL: await server.createDatabase() }
      Object.assign(shelf, await openShelf(env))
      await shelf.store(contents)
    })
    afterAll(async () => {
      await shelf.close()
      await server?.close()
    })
    suite(shelf)
  }
  describe('on the embedded database', withShelf())
  describeWithPrograms(...POSTGRES_PROGRAMS)(
    'on a PostgreSQL server',
    withShelf(startPostgres),
  )
}
