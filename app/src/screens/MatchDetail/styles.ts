import { StyleSheet } from 'react-native'
import { GAP } from '../../themes'

export const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', gap: GAP, paddingHorizontal: GAP },
  fill: { flex: 1 },
  aboveHeader: { marginBottom: GAP },
  stack: { gap: GAP },
  // A browser checks all that it paints after the gliding heroes against each of them.
  paintedLast: { zIndex: 1 },
  beside: { flexDirection: 'row' },
  overview: { flex: 1, gap: GAP, overflow: 'hidden' },
})
