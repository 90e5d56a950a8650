import HLS, { type types } from 'hls-parser'
import { originError, type Download, type Location } from './origin'
import { absolute, parsePlaylist } from './parse'

/** An event playlist can hold a whole day. Listeners reload ours every two seconds. */
const MOST_LIVE_SEGMENTS = 15
/** Players still ask for segments that have just left our playlist. */
export const REACHABLE_SEGMENTS = 40
const EXTENSION = /\.(ts|aac|mp3|ac3|m4s|m4a|mp4)(?=$|\?)/

/** A rendition's playlist at one moment, in our own names. */
export interface Window {
  text: string
  /** Where each file is at the origin, by our name for it. */
  files: Map<string, Location>
}

/** Takes in a header or key that many segments share, and gives our name for it. */
export type Adopt = (location: Location, extension: string) => Promise<string>

function locate(
  { uri, byterange }: { uri: string; byterange?: types.Byterange },
  base: string,
): Location {
  return {
    url: absolute(uri, base),
    range: byterange && { ...byterange, offset: Math.max(byterange.offset, 0) },
  }
}

/** The sequence number names a segment on every backend, whichever address each resolved. */
const nameOf = ({ mediaSequenceNumber, map, uri }: types.Segment): string =>
  `${mediaSequenceNumber}.${map ? 'm4s' : (EXTENSION.exec(uri)?.[1] ?? 'ts')}`

/** Copies only what playing needs, so titles, date ranges and vendor tags stay behind. */
async function ownSegment(
  segment: types.Segment,
  base: string,
  adopt: Adopt,
): Promise<types.Segment> {
  const { duration, discontinuity, gap, map, key } = segment
  const keyUri =
    key?.uri && (await adopt(locate({ uri: key.uri }, base), 'key'))
  return new HLS.types.Segment({
    uri: nameOf(segment),
    duration,
    discontinuity,
    gap,
    map: map?.uri && { uri: await adopt(locate(map, base), 'mp4') },
    key: key?.method && { method: key.method, iv: key.iv, uri: keyUri },
  })
}

export async function readWindow(
  download: Download,
  adopt: Adopt,
): Promise<Window> {
  const playlist = parsePlaylist(download)
  if (playlist.isMasterPlaylist)
    throw originError('A rendition of the cast is not a media playlist')
  const whole = playlist.segments.filter(({ uri, duration }) => uri && duration)
  const last = (count: number): types.Segment[] =>
    playlist.endlist ? whole : whole.slice(-count)
  const kept = last(MOST_LIVE_SEGMENTS)
  const [first] = kept
  const segments = await Promise.all(
    kept.map((segment) => ownSegment(segment, download.url, adopt)),
  )
  const own = new HLS.types.MediaPlaylist({
    version: kept.some(({ map }) => map) ? 6 : 3,
    // Strict players refuse a segment that is longer than the target.
    targetDuration: kept.reduce(
      (longest, { duration }) => Math.max(longest, Math.round(duration)),
      playlist.targetDuration || 1,
    ),
    mediaSequenceBase: first?.mediaSequenceNumber,
    discontinuitySequenceBase:
      first && first.discontinuitySequence - Number(!!first.discontinuity),
    endlist: playlist.endlist,
    segments,
  })
  return {
    text: HLS.stringify(own) + '\n',
    files: new Map(
      last(REACHABLE_SEGMENTS).map((segment) => [
        nameOf(segment),
        locate(segment, download.url),
      ]),
    ),
  }
}
