import type { StreamView } from '../api/streams'
import type { Cast } from '../model/cast'

interface CastUrls {
  pageUrl: string
  /** These three are paths on the backend. */
  offerUrl: string
  videoUrl: string
  audioUrl: string
}

export function castUrls(channel: string): CastUrls {
  const login = encodeURIComponent(channel)
  return {
    pageUrl: `https://www.twitch.tv/${login}`,
    offerUrl: `/media/${login}`,
    videoUrl: `/media/${login}/video.m3u8`,
    audioUrl: `/media/${login}/audio.m3u8`,
  }
}

export function streamView(matchId: string, cast: Cast): StreamView {
  const { media, ...shown } = cast
  const { pageUrl, videoUrl, audioUrl } = castUrls(cast.channel)
  return {
    ...shown,
    id: cast.channel,
    matchId,
    isLive: true,
    pageUrl,
    ...(media !== 'none' && { videoUrl }),
    ...(media === 'videoAndAudio' && { audioUrl }),
  }
}
