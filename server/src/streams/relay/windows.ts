import { setTimeout as sleep } from 'node:timers/promises'
import { LRUCache } from 'lru-cache'
import { shortHash } from '../../shortHash'
import { MOST_PLAYLIST_BYTES } from './casts'
import type { Location, Origin } from './origin'
import type { Rendition } from './renditions'
import {
  REACHABLE_SEGMENTS,
  readWindow,
  type Adopt,
  type Window,
} from './window'

/** Half a segment: a live playlist is fetched this often at most, whatever the audience. */
const FRESH_MS = 1000
export const HASH_LENGTH = 12
const MOST_SHARED_FILE_BYTES = 1024 * 1024

export interface Windows {
  playlist(rendition: Rendition): Promise<string>
  /** Where a file that we have named is. Only a playlist of the origin's can put one here. */
  locate(rendition: Rendition, name: string): Promise<Location | undefined>
}

export function createWindows(origin: Origin): Windows {
  // A header or key has no sequence number, so its content names it.
  const hashes = new LRUCache<string, string, Location>({
    max: 1000,
    ttl: 60_000,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context }) {
      const { bytes } = await origin.download(context, MOST_SHARED_FILE_BYTES)
      return shortHash(bytes, HASH_LENGTH)
    },
  })

  const windows = new LRUCache<Rendition, Window>({
    max: 1000,
    ttl: FRESH_MS,
    ignoreFetchAbort: true,
    async fetchMethod({ url }, earlier) {
      const shared = new Map<string, Location>()
      const adopt: Adopt = async (location, extension) => {
        const hash = await hashes.forceFetch(JSON.stringify(location), {
          context: location,
        })
        shared.set(`${hash}.${extension}`, location)
        return `${hash}.${extension}`
      }
      const { text, files } = await readWindow(
        await origin.download({ url }, MOST_PLAYLIST_BYTES),
        adopt,
      )
      const remembered = [...(earlier?.files ?? [])]
        .filter(([name]) => !files.has(name) && !shared.has(name))
        .slice(-REACHABLE_SEGMENTS)
      return { text, files: new Map([...remembered, ...files, ...shared]) }
    },
  })

  const find: Windows['locate'] = async (rendition, name) =>
    (await windows.forceFetch(rendition)).files.get(name)

  return {
    playlist: async (rendition) => (await windows.forceFetch(rendition)).text,
    async locate(rendition, name) {
      const location = await find(rendition, name)
      if (location) return location
      // Another backend of the group may have handed out a newer playlist than ours.
      await sleep(Math.max(windows.getRemainingTTL(rendition), 0) + 5)
      return find(rendition, name)
    },
  }
}
