import { useSyncExternalStore, type ReactNode } from 'react'
import { SafeAreaView } from 'react-native-safe-area-context'
import { usePlayer } from '../../../hooks/usePlayer'
import { isAtMatch } from '../../../services/videoRoom'
import { Box } from '../../ui/Box'
import { VideoRoom } from '../VideoRoom'
import { AudioBar } from './AudioBar'
import { styles } from './styles'

/** Under every screen: the audio bar, or the docked video while its match is not on screen. */
export function ListenBar(): ReactNode {
  const { session } = usePlayer()
  const hasSlot = useSyncExternalStore(isAtMatch.subscribe, isAtMatch.get)
  if (!session || (session.mode === 'watch' && hasSlot)) return null
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']}>
      <Box style={styles.dock}>
        {session.mode === 'listen' ? (
          <AudioBar session={session} />
        ) : (
          <VideoRoom isDocked />
        )}
      </Box>
    </SafeAreaView>
  )
}
