// Stored values are messages, so each carries its format version.
import { seriesShape } from '@lmt/core/feed/format'
import { decodeMessage, encodeMessage } from '@lmt/core/feed/messages'
import type { Series } from '@lmt/core/model/series'

export const packSeries = (series: Series): Uint8Array =>
  encodeMessage(seriesShape, series)

export const unpackSeries = (bytes: Uint8Array): Series =>
  decodeMessage(seriesShape, bytes)
