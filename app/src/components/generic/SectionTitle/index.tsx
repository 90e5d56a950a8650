import type { ReactNode } from 'react'
import { theme } from '../../../themes'
import { Text } from '../../ui/Text'
import { styles } from './styles'

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text
      role='heading'
      bold
      color={theme.figure}
      style={styles.title}
    >
      {title}
    </Text>
  )
}
