// Our own master playlists. They are built anew, so no tag of the origin's can leak through.
import type { CastOffer } from '@lmt/core/api/streams'
import HLS from 'hls-parser'
import {
  heightOf,
  type Rendition,
  type Renditions,
  type Video,
} from './renditions'

const pathOf = ({ id }: Rendition): string => `${id}/index.m3u8`

const soundTrack = (sound: Rendition): HLS.types.Rendition =>
  new HLS.types.Rendition({
    type: 'AUDIO',
    groupId: sound.id,
    name: sound.id,
    uri: pathOf(sound),
    isDefault: true,
    autoselect: true,
    forced: false,
  })

export function masterPlaylist(renditions: Video[]): string {
  const variants = renditions.map(
    (rendition) =>
      new HLS.types.Variant({
        uri: pathOf(rendition),
        bandwidth: rendition.bandwidth || 1,
        codecs: rendition.codecs,
        resolution: rendition.resolution,
        frameRate: rendition.frameRate,
        audio: rendition.sound ? [soundTrack(rendition.sound)] : [],
      }),
  )
  return HLS.stringify(new HLS.types.MasterPlaylist({ variants })) + '\n'
}

/** Best first, where players start. With nothing small enough, it is the lowest there is. */
export function videosUpTo({ videos }: Renditions, maxHeight: number): Video[] {
  const fitting = videos.filter((video) => heightOf(video) <= maxHeight)
  return fitting.length > 0 ? fitting.reverse() : videos.slice(0, 1)
}

const kbpsOf = ({ bandwidth }: Rendition): number =>
  Math.round(bandwidth / 1000)

export const castOffer = ({ videos, audio }: Renditions): CastOffer => ({
  videos: videos.map((video) => ({
    height: heightOf(video),
    kbps: kbpsOf(video),
  })),
  audioKbps: audio && kbpsOf(audio),
})
