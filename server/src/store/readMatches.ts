import { cursorOf, fold } from '@lmt/core/feed/fold'
import { FORMAT_VERSION } from '@lmt/core/feed/format'
import { FormatVersionError } from '@lmt/core/feed/messages'
import type { MatchState } from '@lmt/core/model/match'
import { sql, type SelectQueryBuilder } from 'kysely'
import groupBy from 'lodash/groupBy'
import type { Db } from './database'
import { advance, TAIL_LENGTH, type HeldMatch } from './heldMatch'
import { unpackState } from './packed'
import type { Tables } from './tables'

type RevisionRow = Tables['revisions']

const cursorOfRow = ({ seq, time }: RevisionRow): string =>
  cursorOf({ seq, time: time.getTime() })

export function foldRow(state: MatchState, row: RevisionRow): MatchState {
  if (row.format > FORMAT_VERSION) throw new FormatVersionError(row.format)
  return fold(state, row.bytes)
}

/** Each match's revisions from a number on, oldest first. */
async function readRevisions(
  db: Db,
  firstSeqs: [matchId: string, seq: number][],
): Promise<Record<string, RevisionRow[]>> {
  if (firstSeqs.length === 0) return {}
  // `offset 0` makes the planner walk the key for each match, whatever its statistics say.
  const { rows } = await sql<RevisionRow>`
    select found.*
    from unnest(
      ${firstSeqs.map(([id]) => id)}::text[], ${firstSeqs.map(([, seq]) => seq)}::int[]
    ) as wanted (id, seq),
    lateral (
      select * from revisions where match_id = wanted.id and seq >= wanted.seq offset 0
    ) as found
    order by found.seq`.execute(db)
  return groupBy(rows, 'match_id')
}

/** Matches as they are now, from their last checkpoints. Unknown ids are left out. */
export async function readMatches(
  db: Db,
  ids: string[],
): Promise<Map<string, HeldMatch>> {
  if (ids.length === 0) return new Map()
  const { rows: checkpoints } = await sql<Tables['folds']>`
    select found.* from unnest(${ids}::text[]) as wanted (id),
    lateral (
      select * from folds where match_id = wanted.id order by seq desc limit 1
    ) as found`.execute(db)
  const revisions = await readRevisions(
    db,
    checkpoints.map(({ match_id, seq }) => [match_id, seq - TAIL_LENGTH]),
  )
  return new Map(
    checkpoints.map(({ match_id, seq, state: packed }) => {
      const rows = revisions[match_id] ?? []
      const state = rows
        .filter((row) => row.seq > seq)
        .reduce(foldRow, unpackState(packed))
      const tail = rows.slice(1).map(({ bytes }, index) => ({
        after: cursorOfRow(rows[index] as RevisionRow),
        bytes,
      }))
      return [match_id, { state, tail: tail.slice(-TAIL_LENGTH) }]
    }),
  )
}

/** Brings matches up to date. One that the database no longer continues is left out. */
async function readOnward(
  db: Db,
  matches: HeldMatch[],
): Promise<Map<string, HeldMatch>> {
  const revisions = await readRevisions(
    db,
    matches.map(({ state }) => [state.series.id, state.seq]),
  )
  const updated = new Map<string, HeldMatch>()
  for (const held of matches) {
    let { state } = held
    const [own, ...later] = revisions[state.series.id] ?? []
    if (!own || cursorOfRow(own) !== cursorOf(state)) continue
    const steps = later.map((row) => {
      state = foldRow(state, row)
      return { bytes: row.bytes, state }
    })
    updated.set(state.series.id, advance(held, steps))
  }
  return updated
}

/** Matches that are scheduled or live, or that changed after `since`. */
export const currentMatches = (
  db: Db,
  since: number,
): SelectQueryBuilder<Tables, 'matches', object> =>
  db
    .selectFrom('matches')
    .where((eb) =>
      eb('status', 'in', ['scheduled', 'live']).or(
        'changed_at',
        '>',
        new Date(since),
      ),
    )

/** The current matches, reading only what `held` lacks. */
export async function readCurrent(
  db: Db,
  since: number,
  held: ReadonlyMap<string, HeldMatch>,
): Promise<Map<string, HeldMatch>> {
  const heads = await currentMatches(db, since)
    .select(['id', 'seq', 'changed_at'])
    .execute()
  const current = new Map<string, HeldMatch>()
  const behind: HeldMatch[] = []
  for (const { id, seq, changed_at } of heads) {
    const match = held.get(id)
    if (match?.state.seq === seq && match.state.time === changed_at.getTime())
      current.set(id, match)
    else if (match && seq - match.state.seq <= TAIL_LENGTH) behind.push(match)
  }
  for (const entry of await readOnward(db, behind)) current.set(...entry)
  const missing = heads.map(({ id }) => id).filter((id) => !current.has(id))
  return new Map([...current, ...(await readMatches(db, missing))])
}
