import { sql } from 'kysely'
import chunk from 'lodash/chunk'
import type { Db } from './database'
import type { Tables } from './tables'

/** Keeps a statement under the limit on parameters, and short enough not to hold up polls. */
const ROWS_PER_STATEMENT = 500

/** PostgreSQL refuses NUL in text, and one odd name must not undo a whole poll. */
const storable = (value: unknown): unknown =>
  typeof value === 'string' ? value.replaceAll('\0', '') : value

async function write(
  db: Db,
  table: keyof Tables,
  rows: object[],
  onConflict: (columns: string[]) => unknown,
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const columns = Object.keys(batch[0] as object)
    const tuples = batch.map(
      (row) => sql`(${sql.join(Object.values(row).map(storable))})`,
    )
    await sql`
      insert into ${sql.table(table)} (${sql.join(columns.map(sql.ref))})
      values ${sql.join(tuples)} ${onConflict(columns)}`.execute(db)
  }
}

/** The rows must all list their columns in the same order. */
export const insert = <T extends keyof Tables>(
  db: Db,
  table: T,
  rows: Tables[T][],
): Promise<void> => write(db, table, rows, () => sql``)

/** Inserts or overwrites by id. Of two rows with one id, the later counts. */
export function upsert<T extends 'teams' | 'leagues' | 'matches' | 'games'>(
  db: Db,
  table: T,
  rows: (Partial<Tables[T]> & { id: string })[],
): Promise<void> {
  const latest = new Map(rows.map((row) => [row.id, row]))
  return write(db, table, [...latest.values()], (columns) => {
    const updates = columns
      .filter((name) => name !== 'id')
      .map((name) => sql`${sql.ref(name)} = excluded.${sql.ref(name)}`)
    return sql`on conflict (id) do update set ${sql.join(updates)}`
  })
}
