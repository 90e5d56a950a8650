import type { ReactNode } from 'react'
import { qualityUpTo, USUAL_OFFER } from '../../../functions/cast/quality'
import type { Choice, Session } from '../../../functions/cast/session'
import { useCastText } from '../../../hooks/player/useCastText'
import { useAccent } from '../../../hooks/useAccent'
import { useOffline } from '../../../hooks/useOffline'
import { usePlayer } from '../../../hooks/usePlayer'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'
import { styles } from './styles'

interface Props {
  choice: Choice
  /** The session, if this cast is the one that is on. */
  session: Session | null
}

/** Watch or Listen, with what it costs in an hour: the cast's own rate once that is known. */
export function ModeButton({ choice, session }: Props): ReactNode {
  const t = useStrings()
  const text = useCastText()
  const accent = useAccent()
  const offline = useOffline()
  const { play, maxHeight } = usePlayer()
  const { mode, cast } = choice
  const offer = session?.offer ?? {
    ...USUAL_OFFER,
    ...(cast.media === 'videoOnly' && { audioKbps: null }),
  }
  const kbps =
    mode === 'listen' ? offer.audioKbps : qualityUpTo(offer, maxHeight)?.kbps
  const cost =
    typeof kbps === 'number' ? text.dataRate(kbps) : t('streams.notOffered')
  const isOn = session?.mode === mode
  const ink = isOn ? theme.onColor : theme.text
  return (
    <Touchable
      aria-label={`${t(`streams.${mode}Channel`, { channel: cast.channel })}, ${cost}`}
      aria-selected={isOn}
      disabled={offline}
      style={[styles.mode, isOn && { backgroundColor: accent }]}
      onPress={() => play(choice)}
    >
      <Box style={styles.modeName}>
        <Icon
          name={mode === 'watch' ? 'play-arrow' : 'headphones'}
          size={16}
          color={isOn ? ink : accent}
        />
        <Text
          bold
          color={ink}
        >
          {t(`streams.${mode}`)}
        </Text>
      </Box>
      <Text
        variant='caption'
        color={isOn ? ink : undefined}
      >
        {cost}
      </Text>
    </Touchable>
  )
}
