import type { ReactNode } from 'react'
import { Text } from '../Text'
import { styles } from './styles'

export function Tag({
  label,
  color,
}: {
  label: string
  color: string
}): ReactNode {
  return (
    <Text
      bold
      dense
      color={color}
      numberOfLines={1}
      style={styles.tag}
    >
      {label}
    </Text>
  )
}
