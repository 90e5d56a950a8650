import { useIsFocused } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useFormat } from '../../../hooks/useFormat'
import { useOffline } from '../../../hooks/useOffline'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { styles } from './styles'

export function OfflineBar({
  updatedAt,
}: {
  updatedAt: number | undefined
}): ReactNode {
  const t = useStrings()
  const format = useFormat()
  const isOffline = useOffline()
  if (!useIsFocused() || !isOffline) return null
  return (
    <Box
      role='alert'
      style={styles.bar}
    >
      <Icon
        name='cloud-off'
        size={16}
        color={theme.onColor}
      />
      <Text
        bold
        color={theme.onColor}
      >
        {updatedAt
          ? t('common.offlineSince', { time: format.time(updatedAt) })
          : t('common.offline')}
      </Text>
    </Box>
  )
}
