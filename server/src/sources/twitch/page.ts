import { z } from 'zod'
import type { LiveStream } from '../streamSource'
import { readReply, type Reply } from './request'

export const DOTA_CATEGORY_ID = '29595'

const streamSchema = z.object({
  user_id: z.coerce.string(),
  // A login goes into URLs and to the resolver, so nothing else passes for one.
  user_login: z
    .string()
    .toLowerCase()
    .regex(/^\w{1,64}$/),
  game_id: z.coerce.string(),
  title: z.string().catch(''),
  tags: z.array(z.string()).catch([]),
  language: z
    .string()
    .toLowerCase()
    .regex(/^[a-z-]{2,12}$/)
    .catch('other'),
  viewer_count: z.int32().nonnegative().catch(0),
})

const pageSchema = z.object({
  data: z.array(streamSchema.nullable().catch(null)),
  pagination: z.object({ cursor: z.string().nullish() }).nullish(),
})

export interface TwitchStream extends LiveStream {
  userId: string
}

export interface Page {
  /** Those that are in the game's category. One that can't be read costs only itself. */
  streams: TwitchStream[]
  /** Null on the last page. */
  cursor: string | null
}

export function readPage(reply: Reply): Page {
  const { data, pagination } = readReply(reply, pageSchema)
  return {
    streams: data
      .filter((stream) => stream !== null)
      .filter((stream) => stream.game_id === DOTA_CATEGORY_ID)
      .map((stream) => ({
        userId: stream.user_id,
        channel: stream.user_login,
        title: stream.title,
        tags: stream.tags,
        language: stream.language,
        viewers: stream.viewer_count,
      })),
    cursor: (data.length > 0 && pagination?.cursor) || null,
  }
}
