import type { ReactNode } from 'react'
import type { Session } from '../../../functions/cast/session'
import { useCastText } from '../../../hooks/player/useCastText'
import { useListedCast } from '../../../hooks/player/useListedCast'
import { useReturnToMatch } from '../../../hooks/player/useReturnToMatch'
import { usePlayer } from '../../../hooks/usePlayer'
import { useStrings } from '../../../hooks/useStrings'
import { Box } from '../../ui/Box'
import { IconButton } from '../../ui/IconButton'
import { Touchable } from '../../ui/Touchable'
import { CastCaption } from '../CastCaption'
import { PlayButton } from '../PlayButton'
import { styles } from './styles'

/** Any narrower, the name needs the expand button's room. A tap on it does the same. */
const ROOMY_WIDTH = 360

interface Props {
  session: Session
  width: number
}

/** The docked mini-player's text and buttons, beside its small picture. */
export function MiniControls({ session, width }: Props): ReactNode {
  const t = useStrings()
  const text = useCastText()
  const { stop } = usePlayer()
  const expand = useReturnToMatch(session.matchId)
  const cast = useListedCast(session) ?? session.cast
  return (
    <Box style={styles.row}>
      <Touchable
        accessibilityHint={t('streams.player.expand')}
        style={styles.body}
        onPress={expand}
      >
        <CastCaption
          session={session}
          title={cast.channel}
          details={[cast.language.toUpperCase(), text.viewers(cast)]}
        />
      </Touchable>
      <PlayButton session={session} />
      {width >= ROOMY_WIDTH && (
        <IconButton
          icon='open-in-full'
          label={t('streams.player.expand')}
          onPress={expand}
        />
      )}
      <IconButton
        icon='close'
        label={t('streams.player.close')}
        onPress={stop}
      />
    </Box>
  )
}
