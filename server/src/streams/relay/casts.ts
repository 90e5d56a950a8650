import { setTimeout as sleep } from 'node:timers/promises'
import { MINUTE_MS } from '@lmt/core/time'
import { LRUCache } from 'lru-cache'
import { isExpired, type Origin } from './origin'
import { readRenditions, type Renditions } from './renditions'

export const MOST_PLAYLIST_BYTES = 4 * 1024 * 1024
/** A cast that nobody has asked for in this long is resolved anew. */
const IDLE_MS = 10 * MINUTE_MS
/** However many viewers retry, a channel's resolver rests this long between runs. */
const REST_MS = 1000

export interface ResolvedCasts {
  get(channel: string): Promise<Renditions>
  /** What the channel offers, if it has been resolved. */
  known(channel: string): Renditions | undefined
  /** Runs a job on a cast's addresses, and once more on new ones if they have expired. */
  use<T>(channel: string, job: (cast: Renditions) => Promise<T>): Promise<T>
}

export function createResolvedCasts(origin: Origin): ResolvedCasts {
  const resting = new LRUCache<string, true>({ max: 1000, ttl: REST_MS })
  const casts = new LRUCache<string, Renditions>({
    max: 1000,
    ttl: IDLE_MS,
    updateAgeOnGet: true,
    ignoreFetchAbort: true,
    async fetchMethod(channel) {
      if (resting.has(channel)) await sleep(resting.getRemainingTTL(channel))
      try {
        const url = await origin.resolve(channel)
        return readRenditions(
          await origin.download({ url }, MOST_PLAYLIST_BYTES),
        )
      } finally {
        resting.set(channel, true)
      }
    },
  })

  async function attempt<T>(
    channel: string,
    job: (cast: Renditions) => Promise<T>,
  ): Promise<T> {
    const cast = await casts.forceFetch(channel)
    try {
      return await job(cast)
    } catch (error) {
      // An origin that has moved or died needs new addresses as much as one that refuses.
      if (casts.peek(channel) === cast) casts.delete(channel)
      throw error
    }
  }

  return {
    get: (channel) => casts.forceFetch(channel),
    known: (channel) => casts.peek(channel, { allowStale: true }),
    use: (channel, job) =>
      attempt(channel, job).catch((error: unknown) => {
        if (isExpired(error)) return attempt(channel, job)
        throw error
      }),
  }
}
