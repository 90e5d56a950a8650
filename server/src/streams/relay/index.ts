import type { CastOffer } from '@lmt/core/api/streams'
import type { Cast } from '@lmt/core/model/cast'
import createError from 'http-errors'
import { LRUCache } from 'lru-cache'
import { shortHash } from '../../shortHash'
import { createResolvedCasts } from './casts'
import { castOffer, masterPlaylist, videosUpTo } from './masters'
import type { Origin } from './origin'
import { findRendition, type Rendition } from './renditions'
import { createWindows, HASH_LENGTH } from './windows'

const CACHE_BYTES = 64 * 1024 * 1024
const MOST_FILE_BYTES = 16 * 1024 * 1024
/** Sequence numbers start again when a cast does, so a name is not good for ever. */
export const FILE_LIFE_SEC = 60

export interface FileName {
  channel: string
  rendition: string
  file: string
}

export interface MediaFile {
  bytes: Buffer
  /** Worked out once, so that megabytes are not hashed for every viewer. */
  hash: string
}

/** Playlists come as text that names only this relay's files. */
export interface Relay {
  mediaOf(channel: string): Cast['media']
  offer(channel: string): Promise<CastOffer>
  videoMaster(channel: string, maxHeight: number): Promise<string>
  audioMaster(channel: string): Promise<string>
  playlist(channel: string, rendition: string): Promise<string>
  file(name: FileName): Promise<MediaFile>
  cachedBytes(): number
}

function found<T>(value: T | null | undefined, otherwise: string): T {
  if (!value) throw createError(404, otherwise)
  return value
}

export function createRelay(origin: Origin, cacheBytes = CACHE_BYTES): Relay {
  const casts = createResolvedCasts(origin)
  const windows = createWindows(origin)

  const withRendition = <T>(
    channel: string,
    id: string,
    job: (rendition: Rendition) => Promise<T>,
  ): Promise<T | null> =>
    casts.use(channel, async (cast) => {
      const rendition = findRendition(cast, id)
      return rendition ? job(rendition) : null
    })

  // Viewers who ask while a file is on its way share that one fetch.
  const files = new LRUCache<string, MediaFile, FileName>({
    maxSize: cacheBytes,
    sizeCalculation: ({ bytes }) => bytes.length || 1,
    ttl: FILE_LIFE_SEC * 1000,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: { channel, rendition, file } }) {
      const download = await withRendition(channel, rendition, async (from) => {
        const location = await windows.locate(from, file)
        return location && origin.download(location, MOST_FILE_BYTES)
      })
      const { bytes } = found(
        download,
        "The cast's playlist names no such file",
      )
      return { bytes, hash: shortHash(bytes, HASH_LENGTH) }
    },
  })

  return {
    mediaOf: (channel) =>
      casts.known(channel)?.audio === null ? 'videoOnly' : 'videoAndAudio',
    offer: async (channel) => castOffer(await casts.get(channel)),
    async videoMaster(channel, maxHeight) {
      const videos = videosUpTo(await casts.get(channel), maxHeight)
      found(videos[0], 'Video not offered for this stream')
      return masterPlaylist(videos)
    },
    async audioMaster(channel) {
      const { audio } = await casts.get(channel)
      return masterPlaylist([
        found(audio, 'Audio-only not offered for this stream'),
      ])
    },
    playlist: async (channel, id) =>
      found(
        await withRendition(channel, id, windows.playlist),
        'The cast has no such rendition',
      ),
    file: (name) =>
      files.forceFetch(`${name.channel}/${name.rendition}/${name.file}`, {
        context: name,
      }),
    cachedBytes: () => files.calculatedSize,
  }
}
