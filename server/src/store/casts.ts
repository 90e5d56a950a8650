import {
  castsShape,
  decodeMessage,
  encodeMessage,
} from '@lmt/core/feed/messages'
import type { Cast } from '@lmt/core/model/cast'
import type { Db } from './database'
import { insert } from './upsert'

export async function readCasts(db: Db): Promise<Map<string, Cast[]>> {
  const rows = await db.selectFrom('casts').selectAll().execute()
  return new Map(
    rows.map((row) => [row.match_id, decodeMessage(castsShape, row.casts)]),
  )
}

export async function replaceCasts(
  db: Db,
  casts: Map<string, Cast[]>,
): Promise<void> {
  await db.deleteFrom('casts').execute()
  await insert(
    db,
    'casts',
    [...casts].map(([matchId, list]) => ({
      match_id: matchId,
      casts: encodeMessage(castsShape, list),
      saved_at: new Date(),
    })),
  )
}
