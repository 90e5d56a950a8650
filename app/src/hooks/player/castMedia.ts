import type { VideoPlayer, VideoView } from 'expo-video'
import type { RefObject } from 'react'

/** What `useCastMedia` is to play, on phones and on the web alike. */
export interface CastMedia {
  player: VideoPlayer
  view: RefObject<VideoView | null>
  /** An HLS playlist. Null stops all downloading. */
  uri: string | null
  isAudio: boolean
  isPaused: boolean
  /** For the lock screen. */
  title: string
  artist: string
}
