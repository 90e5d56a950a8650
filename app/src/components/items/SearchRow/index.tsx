import type { ReactNode } from 'react'
import { Box } from '../../ui/Box'
import { Card } from '../../ui/Card'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'
import { styles } from './styles'

interface Props {
  emblem: ReactNode
  name: string
  facts: string | undefined
  /** Beside the part that opens the page, not within it. */
  star: ReactNode
  onPress(): void
}

export function SearchRow({
  emblem,
  name,
  facts,
  star,
  onPress,
}: Props): ReactNode {
  return (
    <Card style={styles.row}>
      <Touchable
        role='link'
        onPress={onPress}
        style={styles.target}
      >
        {emblem}
        <Box style={styles.titles}>
          <Text
            variant='strong'
            numberOfLines={2}
          >
            {name}
          </Text>
          {facts !== undefined && (
            <Text
              variant='subtext'
              numberOfLines={2}
            >
              {facts}
            </Text>
          )}
        </Box>
      </Touchable>
      {star}
    </Card>
  )
}
