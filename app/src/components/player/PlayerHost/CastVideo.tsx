import { useVideoPlayer, VideoView } from 'expo-video'
import { useRef, type ReactNode } from 'react'
import type { Session } from '../../../functions/cast/session'
import { usePlayback } from '../../../hooks/player/usePlayback'
import { PULSE_SEC } from '../../../hooks/player/usePulse'
import { styles } from './styles'

/** The one player and its one view. Android can't move a player from view to view. */
export function CastVideo({ session }: { session: Session }): ReactNode {
  const view = useRef<VideoView>(null)
  const player = useVideoPlayer(null, (created) => {
    created.timeUpdateEventInterval = PULSE_SEC
    // iOS shows lock-screen controls only for sound that is not mixed with other apps'.
    created.audioMixingMode = 'doNotMix'
  })
  usePlayback(session, player, view)
  return (
    <VideoView
      ref={view}
      player={player}
      style={styles.picture}
      contentFit='contain'
      surfaceType='textureView'
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
    />
  )
}
