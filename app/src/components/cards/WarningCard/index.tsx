import type { ReactNode } from 'react'
import { theme } from '../../../themes'
import { Card } from '../../ui/Card'
import { Chip } from '../../ui/Chip'
import { Text } from '../../ui/Text'
import { styles } from './styles'

interface Props {
  title: string
  message: string
  action?: { label: string; onPress(): void }
}

export function WarningCard({ title, message, action }: Props): ReactNode {
  return (
    <Card
      role='alert'
      edge={theme.gold}
      style={styles.card}
    >
      <Text variant='strong'>{title}</Text>
      <Text color={theme.figure}>{message}</Text>
      {action && (
        <Chip
          filled
          color={theme.gold}
          style={styles.action}
          {...action}
        />
      )}
    </Card>
  )
}
