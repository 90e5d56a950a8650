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
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 4,
  },
  column: { gap: PADDING },
  label: { flexGrow: 1 },
  labelAbove: { width: '100%' },
  dead: { alignItems: 'center', gap: GAP },
  timer: { flexDirection: 'row', alignItems: 'center', gap: 2 },
})
