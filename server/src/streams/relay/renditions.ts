import type { types } from 'hls-parser'
import sortBy from 'lodash/sortBy'
import uniq from 'lodash/uniq'
import uniqBy from 'lodash/uniqBy'
import { originError, type Download } from './origin'
import { absolute, parsePlaylist } from './parse'

const AUDIO_CODEC = /^(mp4a|ac-[34]|ec-3|opus|flac|alac)\b/i
/** For sound in a track of its own, whose rate a master playlist does not give. */
const USUAL_AUDIO_BANDWIDTH = 160_000

/** The id comes from what it is, not where it is, so every backend names it alike. */
export interface Rendition {
  id: string
  url: string
  bandwidth: number
  codecs?: string
}

export interface Video extends Rendition {
  resolution?: types.Resolution
  frameRate?: number
  /** Its sound, where that is a track of its own. */
  sound?: Rendition
}

export interface Renditions {
  /** Lowest first. */
  videos: Video[]
  audio: Rendition | null
}

const codecsOf = ({ codecs }: types.Variant): string[] =>
  codecs?.split(',').map((codec) => codec.trim()) ?? []

const isAudioOnly = (variant: types.Variant): boolean =>
  !!variant.codecs && codecsOf(variant).every((name) => AUDIO_CODEC.test(name))

const soundUri = ({ audio }: types.Variant): string | undefined =>
  (audio.find(({ isDefault }) => isDefault) ?? audio[0])?.uri

export const heightOf = (video: Pick<Video, 'resolution'>): number =>
  video.resolution?.height ?? 0

function videoId({ resolution, frameRate, bandwidth }: types.Variant): string {
  if (!resolution) return `${Math.round((bandwidth || 0) / 1000)}k`
  return `${resolution.height}p${frameRate ? Math.round(frameRate) : ''}`
}

export function readRenditions(download: Download): Renditions {
  const playlist = parsePlaylist(download)
  // A resolver may name one rendition directly.
  if (!playlist.isMasterPlaylist)
    return {
      videos: [{ id: 'source', url: download.url, bandwidth: 0 }],
      audio: null,
    }

  const variants = sortBy(
    playlist.variants.filter(
      ({ uri, isIFrameOnly }) => typeof uri === 'string' && !isIFrameOnly,
    ),
    heightOf,
    'bandwidth',
  )
  const rendition = (id: string, variant: types.Variant): Rendition => ({
    id,
    url: absolute(variant.uri, download.url),
    bandwidth: variant.bandwidth || 0,
    codecs: variant.codecs,
  })
  const soundUris = uniq(variants.map(soundUri))
  const soundOf = (variant: types.Variant): Rendition | undefined => {
    const uri = soundUri(variant)
    if (!uri) return undefined
    return {
      id: `sound${soundUris.indexOf(uri)}`,
      url: absolute(uri, download.url),
      bandwidth: USUAL_AUDIO_BANDWIDTH,
      codecs: codecsOf(variant).find((name) => AUDIO_CODEC.test(name)),
    }
  }

  const videos = uniqBy(
    variants.filter((variant) => !isAudioOnly(variant)),
    videoId,
  ).map((variant) => ({
    ...rendition(videoId(variant), variant),
    resolution: variant.resolution,
    frameRate: variant.frameRate,
    sound: soundOf(variant),
  }))
  const audioOnly = variants.find(isAudioOnly)
  const audio = audioOnly ? rendition('audio', audioOnly) : videos[0]?.sound
  if (!audio && videos.length === 0)
    throw originError("The cast's playlist names nothing to play")
  return { videos, audio: audio ?? null }
}

export const findRendition = (
  { videos, audio }: Renditions,
  id: string,
): Rendition | null | undefined =>
  [audio, ...videos, ...videos.map(({ sound }) => sound)].find(
    (rendition) => rendition?.id === id,
  )
