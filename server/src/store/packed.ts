// Stored values are messages, so each carries its format version.
import { matchShape, seriesShape } from '@lmt/core/feed/format'
import { decodeMessage } from '@lmt/core/feed/messages'
import type { MatchState } from '@lmt/core/model/match'
import type { Series } from '@lmt/core/model/series'

export const unpackSeries = (bytes: Uint8Array): Series =>
  decodeMessage(seriesShape, bytes)

export const unpackState = (bytes: Uint8Array): MatchState =>
  decodeMessage(matchShape, bytes)
