import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { styles } from './styles'

interface Props extends ViewProps {
  /** The colour of a bar on the left edge. */
  edge?: string
}

export function Card({ edge, style, children, ...props }: Props): ReactNode {
  return (
    <View
      style={[styles.card, style]}
      {...props}
    >
      {children}
      {edge !== undefined && (
        <View style={[styles.edge, { backgroundColor: edge }]} />
      )}
    </View>
  )
}
