import type { ReactNode } from 'react'
import { Box, type BoxProps } from '../Box'
import { styles } from './styles'

interface Props extends BoxProps {
  /** The colour of a bar on the left edge. */
  edge?: string
}

export function Card({ edge, style, children, ...props }: Props): ReactNode {
  return (
    <Box
      style={[styles.card, edge !== undefined && styles.clipped, style]}
      {...props}
    >
      {children}
      {edge !== undefined && (
        <Box style={[styles.edge, { backgroundColor: edge }]} />
      )}
    </Box>
  )
}
