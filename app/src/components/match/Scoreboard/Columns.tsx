import { memo, type ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { STATS, type Sort } from '../../../functions/scoreboardSort'
import { useAccent } from '../../../hooks/useAccent'
import { tapColumn } from '../../../hooks/useScoreboardSort'
import { useStrings } from '../../../hooks/useStrings'
import { Box } from '../../ui/Box'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'
import { cellsFor } from './cells'
import { styles } from './styles'

const ARROWS = { desc: '▾', asc: '▴' }

export const Columns = memo(function Columns({
  sort,
  width,
}: {
  sort: Sort
  width: number
}): ReactNode {
  const t = useStrings()
  const accent = useAccent()
  const cells = cellsFor(width)
  const heading = (
    column: Sort['column'],
    text: string,
    style: StyleProp<ViewStyle>,
  ): ReactNode => {
    const name = t(`match.stat.${column}`)
    const isSorted = sort.column === column
    const hasOrder = isSorted && column !== 'team'
    const label = hasOrder
      ? t(
          sort.order === 'desc'
            ? 'match.scoreboard.descending'
            : 'match.scoreboard.ascending',
          { column: name },
        )
      : name
    return (
      <Touchable
        key={column}
        aria-label={label}
        hitSlop={{ top: 4, bottom: 10 }}
        onPress={() => tapColumn(column)}
        style={style}
      >
        <Text
          bold
          dense
          variant='caption'
          color={isSorted ? accent : undefined}
        >
          {hasOrder ? ARROWS[sort.order] + text : text}
        </Text>
      </Touchable>
    )
  }
  return (
    <Box style={styles.columns}>
      {heading('team', t('match.stat.team'), styles.teamColumn)}
      <Box style={styles.statColumns}>
        {STATS.map((stat) =>
          heading(stat, t(`match.statShort.${stat}`), [
            styles.column,
            { width: cells[stat].width },
          ]),
        )}
      </Box>
    </Box>
  )
})
