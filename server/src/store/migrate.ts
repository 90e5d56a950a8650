import { Migrator, type Migration } from 'kysely'
import type { Database } from './database'
import * as matches from './migrations/0001-matches'
import * as alerts from './migrations/0002-alerts'

const MIGRATIONS: Record<string, Migration> = {
  '0001-matches': matches,
  '0002-alerts': alerts,
}

/** Backends that start together take turns: the migrator holds a lock. */
export async function migrate({ db, schema }: Database): Promise<void> {
  const { error } = await new Migrator({
    db,
    migrationTableSchema: schema,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest()
  if (error) throw error
}
