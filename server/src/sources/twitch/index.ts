import chunk from 'lodash/chunk'
import type { Settings } from '../../runtime/settings'
import type { StreamSource } from '../streamSource'
import { createHelix } from './helix'
import { DOTA_CATEGORY_ID, readPage, type TwitchStream } from './page'

const PAGE_SIZE = 100
/** Several times the category at its busiest, and well within a minute's rate limit. */
const MOST_PAGES = 200

type Query = [string, string][]

export function createTwitchSource(settings: Settings): StreamSource {
  const helix = createHelix(settings)
  let lastSweep = new Map<string, TwitchStream>()

  const identify = (channel: string): Query[number] => {
    const userId = lastSweep.get(channel)?.userId
    return userId ? ['user_id', userId] : ['user_login', channel]
  }

  return {
    async liveStreams(listed, signal) {
      const found = new Map<string, TwitchStream>()

      async function collect(query: Query): Promise<string | null> {
        const search = new URLSearchParams([
          ...query,
          ['first', String(PAGE_SIZE)],
        ])
        const page = readPage(await helix(`streams?${search}`, signal))
        for (const stream of page.streams) found.set(stream.channel, stream)
        return page.cursor
      }

      const category: Query = [['game_id', DOTA_CATEGORY_ID]]
      const followed = new Set<string>()
      let cursor = await collect(category)
      while (cursor && !followed.has(cursor) && followed.size < MOST_PAGES) {
        followed.add(cursor)
        cursor = await collect([...category, ['after', cursor]])
      }

      // Pages are sorted by viewers, so a stream can slip between two of them.
      const missing = listed.filter((channel) => !found.has(channel))
      for (const channels of chunk(missing, PAGE_SIZE))
        await collect(channels.map(identify))

      lastSweep = found
      return [...found.values()]
    },
  }
}
