// Reading a match's past: the checkpoint before a moment, and the revisions from there.
import type { Stretch } from '@lmt/core/feed/messages'
import type { MatchState } from '@lmt/core/model/match'
import type { SelectQueryBuilder } from 'kysely'
import type { Db } from './database'
import { currentGame } from './games'
import { CHECKPOINT_EVERY } from './matchRows'
import { unpackState } from './packed'
import { foldRow } from './readMatches'
import type { Tables } from './tables'

const rowsAfter = (
  db: Db,
  { series, seq }: MatchState,
): SelectQueryBuilder<Tables, 'revisions', Tables['revisions']> =>
  db
    .selectFrom('revisions')
    .selectAll()
    .where('match_id', '=', series.id)
    .where('seq', '>', seq)
    .orderBy('seq')

const lastCheckpoint = (
  db: Db,
  matchId: string,
): SelectQueryBuilder<Tables, 'folds', { state: Uint8Array }> =>
  db
    .selectFrom('folds')
    .select('state')
    .where('match_id', '=', matchId)
    .orderBy('seq', 'desc')
    .limit(1)

/** Pruning takes all of a match's revisions at once, so the first one tells. */
export async function canRewind(db: Db, matchId: string): Promise<boolean> {
  const first = await db
    .selectFrom('revisions')
    .select('seq')
    .where('match_id', '=', matchId)
    .where('seq', '=', 1)
    .executeTakeFirst()
  return first !== undefined
}

/** The state at `from` (or the first state), and every later revision up to `to`. */
export async function readStretch(
  db: Db,
  matchId: string,
  from: number,
  to: number,
): Promise<Stretch> {
  const checkpoint = await lastCheckpoint(db, matchId)
    .where((eb) => eb('time', '<=', new Date(from)).or('seq', '=', 1))
    .executeTakeFirstOrThrow()
  const start = unpackState(checkpoint.state)
  const rows = await rowsAfter(db, start)
    .where('time', '<=', new Date(to))
    .execute()
  const earlier = rows.filter(({ time }) => time.getTime() <= from)
  return {
    base: earlier.reduce(foldRow, start),
    revisions: rows.slice(earlier.length).map(({ bytes }) => bytes),
  }
}

/** The last state in which a game was the current one and its clock was at most `clockSec`. */
export async function readStateAtClock(
  db: Db,
  matchId: string,
  gameId: string,
  clockSec: number,
): Promise<MatchState | null> {
  const checkpoint = await lastCheckpoint(db, matchId)
    .where('game_id', '=', gameId)
    .where('clock_sec', '<=', clockSec)
    .executeTakeFirst()
  if (!checkpoint) return null
  let state = unpackState(checkpoint.state)
  const rows = await rowsAfter(db, state).limit(CHECKPOINT_EVERY).execute()
  for (const row of rows) {
    const next = foldRow(state, row)
    const header = currentGame(next)?.header
    if (header?.id !== gameId || header.clockSec > clockSec) break
    state = next
  }
  return state
}
