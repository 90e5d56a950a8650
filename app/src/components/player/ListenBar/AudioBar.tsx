import type { ReactNode } from 'react'
import { switchTo } from '../../../functions/cast/changes'
import { USUAL_OFFER } from '../../../functions/cast/quality'
import { scoreLine } from '../../../functions/cast/scoreLine'
import type { Session } from '../../../functions/cast/session'
import { useCastMoment } from '../../../hooks/player/useCastMoment'
import { useCastText } from '../../../hooks/player/useCastText'
import { useReturnToMatch } from '../../../hooks/player/useReturnToMatch'
import { useAccent } from '../../../hooks/useAccent'
import { useOffline } from '../../../hooks/useOffline'
import { usePlayer } from '../../../hooks/usePlayer'
import { useStrings } from '../../../hooks/useStrings'
import { Box } from '../../ui/Box'
import { Chip } from '../../ui/Chip'
import { Icon } from '../../ui/Icon'
import { IconButton } from '../../ui/IconButton'
import { Touchable } from '../../ui/Touchable'
import { CastCaption } from '../CastCaption'
import { PlayButton } from '../PlayButton'
import { styles } from './styles'

export function AudioBar({ session }: { session: Session }): ReactNode {
  const t = useStrings()
  const text = useCastText()
  const accent = useAccent()
  const offline = useOffline()
  const { change, stop } = usePlayer()
  const toMatch = useReturnToMatch(session.matchId)
  const series = useCastMoment(session)
  const { cast, offer } = session
  const hasNoAudio = session.playback === 'noAudio'
  const watch = (): void => change(switchTo('watch'))
  return (
    <Box
      role='group'
      aria-label={t('streams.player.bar')}
      style={styles.bar}
    >
      <Touchable
        accessibilityHint={t('streams.player.toMatch')}
        style={styles.body}
        onPress={toMatch}
      >
        <Icon
          name={hasNoAudio ? 'headset-off' : 'headphones'}
          color={accent}
        />
        <CastCaption
          session={session}
          title={series && !hasNoAudio ? scoreLine(series) : cast.channel}
          details={[
            cast.channel,
            text.dataRate(offer?.audioKbps ?? USUAL_OFFER.audioKbps),
            t('streams.player.audioOnly'),
          ]}
        />
      </Touchable>
      {hasNoAudio ? (
        <Chip
          filled
          label={t('streams.watch')}
          disabled={offline}
          onPress={watch}
        />
      ) : (
        <>
          <IconButton
            icon='ondemand-video'
            label={t('streams.player.toVideo')}
            disabled={offline}
            onPress={watch}
          />
          <PlayButton session={session} />
        </>
      )}
      <IconButton
        icon={hasNoAudio ? 'close' : 'stop'}
        label={t(hasNoAudio ? 'common.close' : 'streams.player.stop')}
        onPress={stop}
      />
    </Box>
  )
}
