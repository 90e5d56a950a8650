import { useEffect, useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Session } from '../../../functions/cast/session'
import { isHeld } from '../../../functions/cast/sync'
import { useTrouble } from '../../../hooks/player/useTrouble'
import { useStrings } from '../../../hooks/useStrings'
import { Box } from '../../ui/Box'
import { PlayButton } from '../PlayButton'
import { SyncChip } from '../SyncChip'
import { styles } from './styles'
import { TopRow } from './TopRow'
import { TroubleNote } from './TroubleNote'

const SHOWN_MS = 4000

/** They fade while the cast plays, since they cover its clock, and come back on a tap. */
export function VideoControls({ session }: { session: Session }): ReactNode {
  const t = useStrings()
  const insets = useSafeAreaInsets()
  const trouble = useTrouble(session)
  const [wakes, setWakes] = useState(1)
  const [restedAfter, setRestedAfter] = useState(0)
  const wake = (): void => setWakes((count) => count + 1)

  const isNeeded = !!trouble || !!session.pausedAt || isHeld(session.sync)
  const isShown = !session.sheet && (isNeeded || restedAfter !== wakes)
  useEffect(() => {
    if (isNeeded) return
    const timer = setTimeout(() => setRestedAfter(wakes), SHOWN_MS)
    return () => clearTimeout(timer)
  }, [isNeeded, wakes])

  return (
    <View
      style={styles.fill}
      onPointerMove={({ nativeEvent }) =>
        nativeEvent.pointerType === 'mouse' && wake()
      }
    >
      <Pressable
        accessible={false}
        focusable={false}
        aria-label={t('streams.player.controls')}
        style={[styles.fill, !isShown && styles.overControls]}
        onPress={() => (isShown ? setRestedAfter(wakes) : wake())}
      />
      {/* Faded controls stay in the tree, where screen readers and keyboards reach them. */}
      <View
        onFocus={wake}
        style={[
          styles.layer,
          !isShown && styles.faded,
          session.size === 'full' && {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
          },
        ]}
      >
        <TopRow session={session} />
        <Box style={styles.middle}>
          {trouble ? (
            <TroubleNote trouble={trouble} />
          ) : (
            <PlayButton
              session={session}
              style={styles.play}
            />
          )}
        </Box>
        <Box style={styles.bottom}>
          {!trouble && <SyncChip session={session} />}
        </Box>
      </View>
    </View>
  )
}
