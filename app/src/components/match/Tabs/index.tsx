import { memo, type ReactNode } from 'react'
import type { MatchTab } from '../../../functions/matchLayout'
import { useAccent } from '../../../hooks/useAccent'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'
import { styles } from './styles'

interface Props {
  tabs: MatchTab[]
  chosen: MatchTab | undefined
  onChoose(tab: MatchTab): void
}

export const Tabs = memo(function Tabs({
  tabs,
  chosen,
  onChoose,
}: Props): ReactNode {
  const t = useStrings()
  const accent = useAccent()
  return (
    <Box
      role='tablist'
      style={styles.tabs}
    >
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role='tab'
          aria-selected={tab === chosen}
          onPress={() => onChoose(tab)}
          style={styles.tab}
        >
          <Text
            bold
            dense
            numberOfLines={1}
            color={tab === chosen ? accent : theme.subtext}
          >
            {t(`match.tabs.${tab}`)}
          </Text>
          {tab === chosen && (
            <Box style={[styles.underline, { backgroundColor: accent }]} />
          )}
        </Touchable>
      ))}
    </Box>
  )
})
