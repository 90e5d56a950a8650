import { StyleSheet } from 'react-native'
import { GAP, PADDING, theme } from '../../../themes'

export const styles = StyleSheet.create({
  pinned: { flexGrow: 0 },
  sides: { flexDirection: 'row', gap: GAP, paddingTop: 4 },
  side: { flex: 1, paddingLeft: PADDING + 2, paddingRight: GAP },
  pick: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  hero: { flex: 1 },
  roster: {
    gap: 4,
    paddingTop: GAP,
    borderTopWidth: 1,
    borderTopColor: theme.raised,
  },
})
