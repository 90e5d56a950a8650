import { StyleSheet } from 'react-native'
import { GAP } from '../../themes'

export const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', gap: GAP, paddingHorizontal: GAP },
  fill: { flex: 1 },
  aboveHeader: { marginBottom: GAP },
  stack: { gap: GAP },
  beside: { flexDirection: 'row' },
  overview: { flex: 1, gap: GAP, overflow: 'hidden' },
})
