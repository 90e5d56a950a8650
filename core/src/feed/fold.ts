import { diff, patch } from '../codec/shape'
import type { MatchState } from '../model/match'
import { FORMAT_VERSION, matchShape } from './format'

export const EMPTY_MATCH: MatchState = matchShape.empty

/** The one function that turns revisions into a match, on the server and in the app. */
export const fold = (state: MatchState, revision: Uint8Array): MatchState =>
  patch(matchShape, state, revision)

export interface Revision {
  bytes: Uint8Array
  /** The fold up to and including this revision. */
  state: MatchState
}

/** The time that a revision made at `now` gets: a clock set back must not reorder a match. */
export const revisionTime = (before: MatchState, now: number): number =>
  Math.max(now, before.time + 1)

/** The revision that leads from `before` to `next`, or null when nothing changed. */
export function revise(
  before: MatchState,
  next: Pick<MatchState, 'series' | 'game'>,
  now: number,
): Revision | null {
  const changed = { ...before, series: next.series, game: next.game }
  if (matchShape.same(before, changed)) return null
  const bytes = diff(matchShape, before, {
    ...changed,
    seq: before.seq + 1,
    time: revisionTime(before, now),
  })
  // Folding our own bytes leaves the server with exactly what every app will hold.
  return { bytes, state: fold(before, bytes) }
}

/** Names one revision. The time tells it from the same number in another or a restored database. */
export const cursorOf = ({
  seq,
  time,
}: Pick<MatchState, 'seq' | 'time'>): string =>
  `${FORMAT_VERSION}.${seq.toString(36)}.${time.toString(36)}`

/** The number that a cursor claims. Compare with `cursorOf` that revision before trusting it. */
export const seqOfCursor = (cursor: string): number =>
  parseInt(cursor.split('.')[1] ?? '', 36)
