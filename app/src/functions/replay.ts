import { lastStateWhere, type Tape } from '@lmt/core/feed/tape'
import type { MatchState } from '@lmt/core/model/match'
import clamp from 'lodash/clamp'

/** A place in a game. Only a server time is exact; the others are found once the history is here. */
export type Spot =
  { time: number } | { clockSec: number } | { draftShare: number }

/** The part of a match that one game takes up, and the tapes that hold it, newest first. */
export interface Recording {
  gameId: string
  from: number
  to: number
  tapes: Tape[]
}

export interface Moment {
  time: number
  state: MatchState
}

function find(
  { tapes }: Recording,
  passes: (state: MatchState) => boolean,
): MatchState | null {
  for (const tape of tapes) {
    const state = lastStateWhere(tape, passes)
    if (state) return state
  }
  return null
}

const clockOf = (state: MatchState, gameId: string): number =>
  state.series.games.find(({ id }) => id === gameId)?.clockSec ?? 0

/** The game's first state if it was first seen later than that. */
const lastBefore = (
  recording: Recording,
  clockSec: number,
): MatchState | null =>
  find(
    recording,
    (state) =>
      state.time <= recording.from ||
      (state.time <= recording.to &&
        clockOf(state, recording.gameId) < clockSec),
  )

/** When the draft and the wait after it ended. Null until the tapes reach back that far. */
export const hornTime = (recording: Recording): number | null =>
  lastBefore(recording, 1)?.time ?? null

function timeOf(recording: Recording, spot: Spot): number | null {
  if ('time' in spot) return spot.time
  if ('draftShare' in spot || spot.clockSec <= 0) {
    const horn = hornTime(recording)
    const share = 'draftShare' in spot ? spot.draftShare : 1
    return horn && recording.from + share * (horn - recording.from)
  }
  const before = lastBefore(recording, spot.clockSec)
  if (!before || clockOf(before, recording.gameId) >= spot.clockSec)
    return before && before.time
  // The first state at or after that clock, so that what happened then is in it.
  return find(recording, ({ seq }) => seq <= before.seq + 1)?.time ?? null
}

/** Null when the spot lies before the tapes. It is never outside the game. */
export function momentAt(recording: Recording, spot: Spot): Moment | null {
  const wanted = timeOf(recording, spot)
  if (wanted === null) return null
  const time = clamp(wanted, recording.from, recording.to)
  const state = find(recording, (candidate) => candidate.time <= time)
  return state && { time, state }
}
