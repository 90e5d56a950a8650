import { isDeepStrictEqual } from 'node:util'
import { LONGEST_CAST_DELAY_MS, type Cast } from '@lmt/core/model/cast'
import type { Series } from '@lmt/core/model/series'
import type { Context, OnAir } from '../../runtime/context'
import { repeat } from '../../runtime/repeat'
import type { LiveStream, StreamSource } from '../../sources/streamSource'
import { CASTS_KEPT_MS } from '../../store/prune'
import { listCasts, listedChannels } from './listing'

export interface Detection {
  /** Null when nothing is set up: casts left from an earlier run are then cleared. */
  source: StreamSource | null
  /** The source's name in `/health`. */
  name: string
  sweepPeriods: number
  mediaOf(channel: string): Cast['media']
}

export const matchesWithCasts = (onAir: OnAir): Series[] =>
  onAir.series(Date.now() - LONGEST_CAST_DELAY_MS)

/** Sweeps the source now and then, and between sweeps gives new matches their casts. */
export async function detectCasts(
  { settings, onAir, health, log }: Context,
  { source, name, sweepPeriods, mediaOf }: Detection,
  signal: AbortSignal,
): Promise<void> {
  const periodMs = settings.SOURCE_POLL_MS
  let streams: LiveStream[] | null = source ? null : []
  let sweptAt = Date.now()

  async function sweep(): Promise<void> {
    if (!source) return
    const listed = [...listedChannels(onAir.casts())]
    streams = await source.liveStreams(listed, signal)
    sweptAt = Date.now()
    health.succeeded(name)
  }

  async function list(): Promise<void> {
    // A failed sweep drops no cast, but a source that stays down must not pin its last list for good.
    if (Date.now() - sweptAt > CASTS_KEPT_MS) streams = []
    const matches = matchesWithCasts(onAir)
    const before = onAir.casts()
    // Until a sweep succeeds, the stored casts are the best that is known.
    const casts = streams
      ? listCasts({ matches, streams, before, mediaOf })
      : new Map([...before].filter(([id]) => matches.some((m) => m.id === id)))
    if (!isDeepStrictEqual(casts, before)) await onAir.saveCasts(casts)
  }

  await Promise.all([
    repeat(sweep, {
      periodMs: sweepPeriods * periodMs,
      retryMs: periodMs,
      signal,
      onError({ message }) {
        health.failed(name, message)
        log.warn({ source: name }, message)
      },
    }),
    repeat(list, {
      periodMs,
      signal,
      onError: (err) => log.error({ err }, 'Casts could not be saved'),
    }),
  ])
}
