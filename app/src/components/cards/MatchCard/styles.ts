import { StyleSheet } from 'react-native'
import { GAP, PADDING, theme } from '../../../themes'

export const styles = StyleSheet.create({
  card: { paddingLeft: PADDING + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  grow: { flex: 1 },
  name: { flexShrink: 1 },
  kills: { minWidth: 28, textAlign: 'right', fontSize: 18 },
  winsBox: {
    minWidth: 28,
    paddingVertical: 3,
    borderRadius: GAP,
    backgroundColor: theme.raised,
  },
  wins: { textAlign: 'center', fontSize: 16 },
})
