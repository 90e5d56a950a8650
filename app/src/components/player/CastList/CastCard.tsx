import type { Cast } from '@lmt/core/model/cast'
import { castUrls } from '@lmt/core/views/stream'
import { openURL } from 'expo-linking'
import type { ReactNode } from 'react'
import { isOver } from '../../../functions/cast/session'
import { useCastText } from '../../../hooks/player/useCastText'
import { useAccent } from '../../../hooks/useAccent'
import { useOffline } from '../../../hooks/useOffline'
import { useMatchSession } from '../../../hooks/usePlayer'
import { useStrings } from '../../../hooks/useStrings'
import { LANGUAGE_NAMES } from '../../../resources/languageNames'
import { Box } from '../../ui/Box'
import { Card } from '../../ui/Card'
import { Chip } from '../../ui/Chip'
import { Text } from '../../ui/Text'
import { SyncChip } from '../SyncChip'
import { ModeButton } from './ModeButton'
import { styles } from './styles'

interface Props {
  matchId: string
  cast: Cast
}

export function CastCard({ matchId, cast }: Props): ReactNode {
  const t = useStrings()
  const text = useCastText()
  const accent = useAccent()
  const offline = useOffline()
  const session = useMatchSession(matchId)
  const own =
    session?.cast.channel === cast.channel && !isOver(session) ? session : null
  const language =
    LANGUAGE_NAMES.get(cast.language) ?? cast.language.toUpperCase()
  return (
    <Card
      role='group'
      aria-label={cast.channel}
      edge={own ? accent : undefined}
      style={styles.card}
    >
      <Box style={styles.main}>
        <Box style={styles.about}>
          <Text
            variant='strong'
            numberOfLines={1}
          >
            {cast.channel}
          </Text>
          <Text variant='subtext'>
            {language} · {text.viewers(cast)}
          </Text>
        </Box>
        {cast.media === 'none' ? (
          <Chip
            role='link'
            icon='open-in-new'
            label={t('streams.openOnTwitch')}
            disabled={offline}
            onPress={() => void openURL(castUrls(cast.channel).pageUrl)}
          />
        ) : (
          <Box style={styles.modes}>
            {(['watch', 'listen'] as const).map((mode) => (
              <ModeButton
                key={mode}
                choice={{ matchId, cast, mode }}
                session={own}
              />
            ))}
          </Box>
        )}
      </Box>
      {/* An expanded video has this chip itself. */}
      {own && (own.mode === 'listen' || own.size === 'docked') && (
        <Box style={styles.sync}>
          <SyncChip session={own} />
        </Box>
      )}
    </Card>
  )
}
