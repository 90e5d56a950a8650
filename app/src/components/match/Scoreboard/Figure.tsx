import { memo, type ReactNode } from 'react'
import type { StyleProp, TextStyle } from 'react-native'
import type { Stat } from '../../../functions/scoreboardSort'
import type { Format } from '../../../hooks/useFormat'
import { theme } from '../../../themes'
import { Text } from '../../ui/Text'

export const STAT_COLORS: Partial<Record<Stat, string>> = {
  kills: theme.radiant,
  deaths: theme.dire,
  assists: theme.gold,
}

interface Props {
  stat: Stat
  value: number
  isSorted: boolean
  format: Format
  style: StyleProp<TextStyle>
}

export const Figure = memo(function Figure({
  stat,
  value,
  isSorted,
  format,
  style,
}: Props): ReactNode {
  return (
    <Text
      dense
      bold={isSorted}
      color={STAT_COLORS[stat] ?? (isSorted ? theme.text : theme.figure)}
      style={style}
    >
      {stat === 'netWorth' ? format.compact(value) : value}
    </Text>
  )
})
