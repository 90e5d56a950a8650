import { MATCH_STATUSES, type Series } from '@lmt/core/model/series'
import { sql } from 'kysely'
import { z } from 'zod'
import type { Db } from '../store/database'
import { unpackSeries } from '../store/packed'
import { boundSchema } from './dates'

const PAGE_SIZE = 30

/** The last match of the page before: its start in ms, a dot, and its id. */
const CURSOR = /^(\d{1,13})\.([\w-]{1,64})$/

const text = z.string().trim()
const blankToNone = (value: string): string | undefined => value || undefined

export const pageQuerySchema = z
  .object({
    status: text
      .toLowerCase()
      .transform(blankToNone)
      .pipe(z.enum(MATCH_STATUSES).optional())
      .optional()
      .describe(MATCH_STATUSES.join(', ')),
    from: boundSchema('from').describe('The earliest start'),
    to: boundSchema('to').describe('The latest start; a date means all of it'),
    cursor: text
      .transform(blankToNone)
      .pipe(z.string().regex(CURSOR, 'must be the `next` of a page').optional())
      .optional(),
  })
  .refine(({ from = -Infinity, to = Infinity }) => from <= to, {
    path: ['from'],
    message: 'must not be later than `to`',
  })

/** Scheduled matches come soonest first, and any other list newest first. */
export async function readPage(
  db: Db,
  { status, from, to, cursor }: z.infer<typeof pageQuerySchema>,
): Promise<{ matches: Series[]; next: string | null }> {
  const order = status === 'scheduled' ? 'asc' : 'desc'
  let query = db
    .selectFrom('matches')
    .select(['id', 'scheduled_at', 'series'])
    .orderBy('scheduled_at', order)
    .orderBy('id', order)
    .limit(PAGE_SIZE + 1)
  if (status) query = query.where('status', '=', status)
  if (from !== undefined)
    query = query.where('scheduled_at', '>=', new Date(from))
  if (to !== undefined) query = query.where('scheduled_at', '<=', new Date(to))
  if (cursor) {
    const [time, id] = cursor.split('.')
    query = query.where(
      sql`(scheduled_at, id)`,
      order === 'asc' ? '>' : '<',
      sql`(${new Date(Number(time))}, ${id})`,
    )
  }

  const rows = await query.execute()
  const last = rows.length > PAGE_SIZE && rows[PAGE_SIZE - 1]
  return {
    matches: rows.slice(0, PAGE_SIZE).map((row) => unpackSeries(row.series)),
    next: last ? `${last.scheduled_at.getTime()}.${last.id}` : null,
  }
}
