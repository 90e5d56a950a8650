import { Kysely, PostgresDialect, sql } from 'kysely'
import pg from 'pg'
import type { Logger } from 'pino'
import { StartError } from '../../runtime/startError'
import type { Database, Dataset, Db } from '../database'
import { joinGroup, SILENCE_LIMIT_MS } from './group'

const CONNECT_TIMEOUT_MS = 5000
const QUERY_TIMEOUT_MS = 60_000

async function createSchema(db: Db, schema: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    // "If not exists" alone still fails when two backends start together.
    await sql`select pg_advisory_xact_lock(hashtext('live-match-tracker'))`.execute(
      transaction,
    )
    await transaction.schema.createSchema(schema).ifNotExists().execute()
  })
}

export async function openServer(
  url: string,
  dataset: Dataset,
  log: Logger,
): Promise<Database> {
  const schema = `tracker_${dataset}`
  const config: pg.ClientConfig = {
    connectionString: url,
    application_name: 'live-match-tracker',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: SILENCE_LIMIT_MS,
    keepAlive: true,
  }
  // A lost connection fails the query that was using it. Unheard, its event would end the process.
  const ignore = (): void => {}
  const pool = new pg.Pool(config)
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore))
  const db: Db = new Kysely({
    dialect: new PostgresDialect({
      pool,
      async onCreateConnection(connection) {
        const path = sql`set search_path = ${sql.id(schema)}`
        await connection.executeQuery(path.compile(db))
      },
    }),
  })

  try {
    await createSchema(db, schema)
  } catch (cause) {
    await db.destroy()
    const { message, code } = cause as NodeJS.ErrnoException
    throw new StartError(`DATABASE_URL cannot be used: ${message || code}`)
  }

  const self = crypto.randomUUID()
  return {
    db,
    schema,
    join: (member, signal) =>
      joinGroup({ config, name: schema, self, log }, member, signal),
    async announce(transaction) {
      await sql`select pg_notify(${schema}, ${self})`.execute(transaction)
    },
    // The server's autovacuum and checkpointer see to it.
    tidy: async () => {},
    close: () => db.destroy(),
  }
}
