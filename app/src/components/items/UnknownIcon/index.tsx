import type { ReactNode } from 'react'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Text } from '../../ui/Text'
import { styles } from './styles'

const SMALLEST_TEXT = 8

/** For a hero or an item that is newer than the catalogue. A long id widens it. */
export function UnknownIcon({
  id,
  size,
}: {
  id: number
  size: number
}): ReactNode {
  return (
    <Box style={[styles.box, { minWidth: size, height: size }]}>
      <Text
        bold
        allowFontScaling={false}
        color={theme.figure}
        style={{ fontSize: Math.max(size / 3, SMALLEST_TEXT) }}
      >
        {id}
      </Text>
    </Box>
  )
}
