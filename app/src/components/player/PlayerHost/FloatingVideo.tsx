import { useSyncExternalStore, type ReactNode } from 'react'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { resize } from '../../../functions/cast/changes'
import type { Session } from '../../../functions/cast/session'
import { useFullScreen } from '../../../hooks/player/useFullScreen'
import { useReturnToMatch } from '../../../hooks/player/useReturnToMatch'
import { usePlayer } from '../../../hooks/usePlayer'
import { useStrings } from '../../../hooks/useStrings'
import { videoRoom } from '../../../services/videoRoom'
import { Box } from '../../ui/Box'
import { MiniControls } from '../MiniControls'
import { VideoControls } from '../VideoControls'
import { CastVideo } from './CastVideo'
import { styles } from './styles'
import { useVideoMotion } from './useVideoMotion'

/** Glides between the rooms that screens leave for it. While listening it stays, unseen. */
export function FloatingVideo({ session }: { session: Session }): ReactNode {
  const t = useStrings()
  const { change } = usePlayer()
  const expand = useReturnToMatch(session.matchId)
  const app = useSafeAreaFrame()
  const room = useSyncExternalStore(videoRoom.subscribe, videoRoom.get)

  const isFull = session.mode === 'watch' && session.size === 'full'
  const place = isFull
    ? { x: 0, y: 0, width: app.width, height: app.height, isDocked: false }
    : session.mode === 'watch'
      ? room
      : null
  const { cardStyle, pictureStyle, drag } = useVideoMotion(place, () =>
    place?.isDocked ? expand() : change(resize(isFull ? 'expanded' : 'docked')),
  )
  useFullScreen(isFull)

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        role='group'
        aria-label={t(`streams.player.${place?.isDocked ? 'mini' : 'video'}`)}
        aria-hidden={!place}
        aria-modal={isFull || undefined}
        style={[
          styles.card,
          isFull && styles.full,
          !place && styles.unseen,
          cardStyle,
        ]}
      >
        <Animated.View style={[styles.screen, pictureStyle]}>
          <CastVideo session={session} />
        </Animated.View>
        {place && (
          <Box style={styles.controls}>
            {place.isDocked ? (
              <MiniControls
                session={session}
                width={place.width}
              />
            ) : (
              <VideoControls session={session} />
            )}
          </Box>
        )}
      </Animated.View>
    </GestureDetector>
  )
}
