import { memo, type ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Chip } from '../../ui/Chip'
import { IconButton } from '../../ui/IconButton'
import { styles } from './styles'

const ICONS = { play: 'play-arrow', pause: 'pause', replay: 'replay' } as const

interface PlayProps {
  /** What a tap does; nothing while the history loads. */
  action: keyof typeof ICONS | 'wait'
  onPress(): void
}

export function PlayButton({ action, onPress }: PlayProps): ReactNode {
  const t = useStrings()
  if (action === 'wait')
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={theme.text}
        style={styles.wait}
      />
    )
  return (
    <IconButton
      icon={ICONS[action]}
      label={t(`match.timeline.${action}`)}
      onPress={onPress}
    />
  )
}

interface EdgeProps {
  isLive: boolean
  isThere: boolean
  onPress(): void
}

/** Leads back to now in a live match, or to the end of the game in a finished one. */
export const EdgeButton = memo(function EdgeButton({
  isLive,
  isThere,
  onPress,
}: EdgeProps): ReactNode {
  const t = useStrings()
  const isOnAir = isLive && isThere
  return (
    <Chip
      filled={isOnAir}
      color={theme.live}
      icon={isOnAir ? 'sensors' : 'skip-next'}
      label={t(isLive ? 'match.timeline.live' : 'match.timeline.end')}
      aria-label={t(isLive ? 'match.timeline.toLive' : 'match.timeline.toEnd')}
      disabled={!isLive && isThere}
      onPress={onPress}
      style={styles.edge}
    />
  )
})
