import sumBy from 'lodash/sumBy'
import { LRUCache } from 'lru-cache'
import pLimit from 'p-limit'
import { downloadLogo } from './download'
import type { ValveUrls } from './hosts'
import { LOGO_SIZES, shrinkLogo } from './shrink'

const CACHE_BYTES = 16_000_000
const ENTRY_OVERHEAD_BYTES = 1000
const DOWNLOADS_AT_ONCE = 6
const FAILURE_KEPT_MS = 60_000

/** The smallest fixed size that is at least `size`, or else the largest. */
export type LogoCache = (source: string, size: number) => Promise<Buffer>

/** One download serves every size and viewer. A failure is kept too, to spare a host that is down. */
export function createLogoCache(
  settings: ValveUrls,
  timeoutMs = 5000,
): LogoCache {
  const inTurn = pLimit(DOWNLOADS_AT_ONCE)
  const logos = new LRUCache<string, Buffer[] | Error>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (logo) =>
      ENTRY_OVERHEAD_BYTES + (Array.isArray(logo) ? sumBy(logo, 'length') : 0),
    ignoreFetchAbort: true,
    async fetchMethod(source, _stale, { options }) {
      try {
        return await inTurn(async () => {
          const signal = AbortSignal.timeout(timeoutMs)
          return shrinkLogo(await downloadLogo(source, settings, signal))
        })
      } catch (error) {
        options.ttl = FAILURE_KEPT_MS
        return error as Error
      }
    },
  })

  return async (source, size) => {
    const logo = await logos.forceFetch(source)
    if (!Array.isArray(logo)) throw logo
    return logo.at(LOGO_SIZES.findIndex((fixed) => fixed >= size))!
  }
}
