// The bodies of the app's lean routes. Each starts with one byte, the format version.
import { keyedList, list } from '../codec/lists'
import { optional, record } from '../codec/records'
import { bytes, counter, flag, oneOf, text } from '../codec/scalars'
import { pack, unpack, type Shape } from '../codec/shape'
import { CAST_MATCHES, CAST_MEDIA, type Cast } from '../model/cast'
import type { LiveList, LiveMatch } from '../model/live'
import type { MatchState } from '../model/match'
import { FORMAT_VERSION, leagueShape, matchShape, seriesShape } from './format'
import type { MirrorUpdate } from './mirror'

/** A stretch of a match: revisions, and the state that they follow unless the reader has it. */
export interface Stretch {
  base: MatchState | null
  revisions: Uint8Array[]
}

/** One poll of Match Detail. `casts` is null when they have not changed. */
export interface MatchUpdate extends Stretch {
  casts: MirrorUpdate | null
}

export const castsShape = keyedList(
  record<Cast>({
    viewers: counter,
    channel: text,
    language: text,
    matchedBy: oneOf(CAST_MATCHES),
    media: oneOf(CAST_MEDIA),
  }),
  (cast) => cast.channel,
)

export const liveListShape = record<LiveList>({
  matches: keyedList(
    record<LiveMatch>({ series: seriesShape, viewers: counter }),
    (match) => match.series.id,
  ),
  featured: optional(leagueShape),
  isDemo: flag,
})

export const mirrorMessage = optional(
  record<MirrorUpdate>({ tag: text, isWhole: flag, patch: bytes }),
)

const stretchFields = { revisions: list(bytes), base: optional(matchShape) }
export const stretchMessage = record<Stretch>(stretchFields)
export const updateMessage = record<MatchUpdate>({
  ...stretchFields,
  casts: mirrorMessage,
})

export class FormatVersionError extends Error {
  constructor(found: number | undefined) {
    super(
      `The data is in format ${found}, and this build reads up to ${FORMAT_VERSION}`,
    )
  }
}

export function encodeMessage<T>(shape: Shape<T>, value: T): Uint8Array {
  const body = pack(shape, value)
  const message = new Uint8Array(1 + body.length)
  message[0] = FORMAT_VERSION
  message.set(body, 1)
  return message
}

/** Formats only grow, so every earlier version reads as it is. */
export function decodeMessage<T>(shape: Shape<T>, message: Uint8Array): T {
  const version = message[0]
  if (!version || version > FORMAT_VERSION)
    throw new FormatVersionError(version)
  return unpack(shape, message.subarray(1))
}
