import type { Kysely } from 'kysely'
import type { Tables } from './tables'

export type Db = Kysely<Tables>

/** Demo data and real data are kept apart: in two folders, or in two schemas of a server. */
export type Dataset = 'demo' | 'real'

export interface Member {
  /** Reads what other backends have written. */
  catchUp(): Promise<void>
  /** Resolves once the signal has aborted and the work has stopped. */
  lead(signal: AbortSignal): Promise<void>
}

/** What differs between the embedded database and a PostgreSQL server. */
export interface Database {
  db: Db
  schema: string
  /** Takes part in the group of backends that share the database, until the signal aborts. */
  join(member: Member, signal: AbortSignal): Promise<void>
  /** Tells the other backends to catch up, once the transaction commits. */
  announce(transaction: Db): Promise<void>
  /** Makes the space of changed and deleted rows reusable. */
  tidy(): Promise<void>
  close(): Promise<void>
}
