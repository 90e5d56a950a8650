import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { reload } from '../../../functions/cast/changes'
import type { Trouble } from '../../../functions/cast/session'
import { usePlayer } from '../../../hooks/usePlayer'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Chip } from '../../ui/Chip'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { styles } from './styles'

export function TroubleNote({ trouble }: { trouble: Trouble }): ReactNode {
  const t = useStrings()
  const { change } = usePlayer()
  return (
    <Box
      aria-live='polite'
      style={styles.trouble}
    >
      {trouble === 'offline' && <Icon name='cloud-off' />}
      {trouble !== 'offline' && trouble !== 'ended' && (
        <ActivityIndicator
          aria-hidden
          color={theme.text}
        />
      )}
      <Text
        dense
        style={styles.troubleText}
      >
        {t(`streams.trouble.${trouble}`)}
      </Text>
      {trouble === 'ended' && (
        <Chip
          filled
          label={t('common.retry')}
          onPress={() => change(reload)}
        />
      )}
    </Box>
  )
}
