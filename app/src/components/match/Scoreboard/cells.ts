import mapValues from 'lodash/mapValues'
import sum from 'lodash/sum'
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native'
import type { Stat } from '../../../functions/scoreboardSort'
import { theme } from '../../../themes'

export const STAT_COLORS: Partial<Record<Stat, string>> = {
  kills: theme.radiant,
  deaths: theme.dire,
  assists: theme.gold,
}

const SHARES: Record<Stat, number> = {
  kills: 2,
  deaths: 2.9,
  assists: 2.9,
  lastHits: 4.4,
  denies: 3,
  netWorth: 5.4,
  gpm: 4.4,
  xpm: 4.4,
  level: 3.2,
}
const WHOLE = sum(Object.values(SHARES))
/** Under 100, so that rounding never wraps the last column. */
const LINE_PERCENT = 99.8
const ONE_LINE = { from: 660, figuresWidth: 340 }
/** Four digits need a smaller face to stay apart on the narrowest phones. */
const NARROW_BELOW = 340

/** How a row's width is shared. The figures wrap below an owner that takes a whole line. */
export interface Cells extends Record<Stat, TextStyle> {
  owner: ViewStyle
}

const createCells = (isOneLine: boolean, fontSize: number): Cells =>
  StyleSheet.create<Cells>({
    owner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 3,
      flexGrow: 1,
      width: isOneLine ? 0 : '100%',
    },
    ...mapValues(SHARES, (share): TextStyle => ({
      width: isOneLine
        ? (ONE_LINE.figuresWidth * share) / WHOLE
        : `${(LINE_PERCENT * share) / WHOLE}%`,
      minWidth: 0,
      flexShrink: 0,
      textAlign: 'right',
      fontSize,
    })),
  })

const narrow = createCells(false, 12)
const twoLines = createCells(false, 13)
const oneLine = createCells(true, 13)

export const cellsFor = (width: number): Cells =>
  width >= ONE_LINE.from ? oneLine : width < NARROW_BELOW ? narrow : twoLines
