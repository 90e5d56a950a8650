import type { Player } from '@lmt/core/model/game'
import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { STATS, type Sort, type Stat } from '../../../functions/scoreboardSort'
import { useFormat } from '../../../hooks/useFormat'
import { theme } from '../../../themes'
import { Text } from '../../ui/Text'
import { columnWidths, styles } from './styles'

export const STAT_COLORS: Partial<Record<Stat, string>> = {
  kills: theme.radiant,
  deaths: theme.dire,
  assists: theme.gold,
}

const Figure = memo(function Figure({
  stat,
  text,
  isSorted,
}: {
  stat: Stat
  text: string
  isSorted: boolean
}): ReactNode {
  return (
    <Text
      dense
      bold={isSorted}
      color={STAT_COLORS[stat] ?? (isSorted ? theme.text : theme.figure)}
      style={[styles.figure, columnWidths[stat]]}
    >
      {text}
    </Text>
  )
})

interface Props {
  player: Player
  sorted: Sort['column']
  isOneLine: boolean
}

export function Figures({ player, sorted, isOneLine }: Props): ReactNode {
  const format = useFormat()
  return (
    <View style={[styles.figures, isOneLine && styles.oneLineFigures]}>
      {STATS.map((stat) => (
        <Figure
          key={stat}
          stat={stat}
          text={
            stat === 'netWorth'
              ? format.compact(player[stat])
              : String(player[stat])
          }
          isSorted={stat === sorted}
        />
      ))}
    </View>
  )
}
