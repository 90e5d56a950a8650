import { cursorOf, type Revision } from '@lmt/core/feed/fold'
import type { MatchState } from '@lmt/core/model/match'

/** This many revisions outweigh a fresh copy of any match, so older ones are never worth sending. */
export const TAIL_LENGTH = 128

export interface TailEntry {
  /** The cursor of the revision before this one. */
  after: string
  bytes: Uint8Array
}

/** What it takes to answer any poll of a match: its newest state, and the last steps to it. */
export interface HeldMatch {
  state: MatchState
  tail: TailEntry[]
}

/** The tail starts anew unless the revisions follow on from `held`. Without it, there must be some. */
export function advance(
  held: HeldMatch | null,
  revisions: Revision[],
): HeldMatch {
  let state = held?.state
  let tail = [...(held?.tail ?? [])]
  for (const revision of revisions) {
    if (state?.seq === revision.state.seq - 1)
      tail.push({ after: cursorOf(state), bytes: revision.bytes })
    else tail = []
    state = revision.state
  }
  return { state: state as MatchState, tail: tail.slice(-TAIL_LENGTH) }
}

/** The revisions after a cursor, or null when it is not one of the match's recent cursors. */
export function revisionsAfter(
  { state, tail }: HeldMatch,
  cursor: string,
): Uint8Array[] | null {
  if (cursor === cursorOf(state)) return []
  const start = tail.findLastIndex(({ after }) => after === cursor)
  return start < 0 ? null : tail.slice(start).map(({ bytes }) => bytes)
}
