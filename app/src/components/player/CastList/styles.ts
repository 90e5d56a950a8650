import { StyleSheet } from 'react-native'
import { GAP, PADDING, RADIUS, theme, TOUCH } from '../../../themes'

export const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: GAP, paddingVertical: GAP },
  section: { paddingTop: GAP, paddingHorizontal: 4 },
  card: { gap: 0, paddingVertical: GAP, paddingRight: GAP },
  main: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: GAP,
  },
  about: { flexGrow: 1000, flexShrink: 1, flexBasis: 140 },
  modes: { flexGrow: 1, flexDirection: 'row', gap: 6 },
  mode: {
    flexGrow: 1,
    minWidth: 84,
    minHeight: TOUCH,
    paddingHorizontal: PADDING - 4,
    paddingVertical: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: theme.raised,
  },
  modeName: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  sync: { alignSelf: 'flex-start' },
})
