import type { Player } from '@lmt/core/model/game'
import { memo, type ReactNode } from 'react'
import { STATS, type Sort, type Stat } from '../../../functions/scoreboardSort'
import type { Format } from '../../../hooks/useFormat'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Text } from '../../ui/Text'
import { columnWidths, styles } from './styles'

export const STAT_COLORS: Partial<Record<Stat, string>> = {
  kills: theme.radiant,
  deaths: theme.dire,
  assists: theme.gold,
}

/** Four digits need a smaller face to stay apart on the narrowest phones. */
const NARROW_BELOW = 340

interface Props {
  format: Format
  player: Player
  sorted: Sort['column']
  width: number
  isOneLine: boolean
}

const Figure = memo(function Figure({
  stat,
  value,
  isSorted,
  isNarrow,
}: {
  stat: Stat
  value: string
  isSorted: boolean
  isNarrow: boolean
}): ReactNode {
  return (
    <Text
      dense
      bold={isSorted}
      color={STAT_COLORS[stat] ?? (isSorted ? theme.text : theme.figure)}
      style={[
        styles.figure,
        columnWidths[stat],
        isNarrow && styles.narrowFigure,
      ]}
    >
      {value}
    </Text>
  )
})

export function Figures({
  format,
  player,
  sorted,
  width,
  isOneLine,
}: Props): ReactNode {
  return (
    <Box style={[styles.figures, isOneLine && styles.oneLineFigures]}>
      {STATS.map((stat) => (
        <Figure
          key={stat}
          stat={stat}
          value={
            stat === 'netWorth'
              ? format.compact(player[stat])
              : String(player[stat])
          }
          isSorted={stat === sorted}
          isNarrow={width < NARROW_BELOW}
        />
      ))}
    </Box>
  )
}
