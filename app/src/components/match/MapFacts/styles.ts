import { StyleSheet } from 'react-native'
import { GAP, PADDING } from '../../../themes'

export const STRIP_HEIGHT = 44

export const styles = StyleSheet.create({
  strip: {
    height: STRIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
  },
  list: { flexGrow: 1, flexShrink: 1, gap: 6 },
  fact: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  factInColumn: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    rowGap: 4,
  },
  restOfColumn: { flexGrow: 1, flexBasis: 0, gap: 4 },
  column: { gap: PADDING },
  label: { flexGrow: 1 },
  labelAbove: { width: '100%' },
  // Stacked timers reach into the gaps around their row, so the list keeps its height.
  deadInList: { flexGrow: 0, marginVertical: -6 },
  deadAcross: { alignItems: 'center', gap: GAP },
  deadDown: { gap: 4 },
  timer: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flex: 1, marginLeft: 2 },
  stackedTimer: { minWidth: 26, alignItems: 'center' },
})
