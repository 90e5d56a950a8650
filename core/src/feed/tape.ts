import findLast from 'lodash/findLast'
import type { MatchState } from '../model/match'
import { cursorOf, fold } from './fold'
import type { Stretch } from './messages'

/** Bounds the revisions folded to reach any moment. */
const REEL_LENGTH = 16

interface Reel {
  start: MatchState
  revisions: Uint8Array[]
}

/**
 * An unbroken stretch of a match that can be read at any moment. It keeps revisions as bytes,
 * with a folded state now and then, so a whole game takes about as much memory as its download.
 */
export interface Tape {
  first: MatchState
  head: MatchState
  reels: Reel[]
}

export const startTape = (state: MatchState): Tape => ({
  first: state,
  head: state,
  reels: [{ start: state, revisions: [] }],
})

export function extendTape(tape: Tape, revisions: Uint8Array[]): Tape {
  if (revisions.length === 0) return tape
  const reels = tape.reels.slice(0, -1)
  let reel = tape.reels.at(-1) as Reel
  let { head } = tape
  for (const revision of revisions) {
    if (reel.revisions.length === REEL_LENGTH) {
      reels.push(reel)
      reel = { start: head, revisions: [] }
    }
    reel = { start: reel.start, revisions: [...reel.revisions, revision] }
    head = fold(head, revision)
  }
  return { first: tape.first, head, reels: [...reels, reel] }
}

/**
 * Applies the reply to a poll that carried `askedCursor`. A reply to any cursor but the present
 * one is late or repeated, and is dropped: the next poll asks for whatever it held.
 */
export function receive(
  tape: Tape | null,
  askedCursor: string | null,
  { base, revisions }: Stretch,
): Tape | null {
  if (askedCursor !== (tape && cursorOf(tape.head))) return tape
  const start = base ? startTape(base) : tape
  return start && extendTape(start, revisions)
}

let opened: { reel: Reel; states: MatchState[] } | undefined

/** Folds no further than it must, and keeps the last reel's states: a replay reads them many times over. */
function lastStateIn(
  reel: Reel,
  passes: (state: MatchState) => boolean,
): MatchState {
  if (opened?.reel !== reel) opened = { reel, states: [] }
  const { states } = opened
  let state = reel.start
  for (const [index, revision] of reel.revisions.entries()) {
    const next = (states[index] ??= fold(state, revision))
    if (!passes(next)) break
    state = next
  }
  return state
}

/** The last state that passes a test which, once it fails, fails for good. Null if none does. */
export function lastStateWhere(
  tape: Tape,
  passes: (state: MatchState) => boolean,
): MatchState | null {
  if (passes(tape.head)) return tape.head
  const reel = findLast(tape.reels, ({ start }) => passes(start))
  return reel ? lastStateIn(reel, passes) : null
}

export const stateAt = (tape: Tape, time: number): MatchState | null =>
  lastStateWhere(tape, (state) => state.time <= time)
