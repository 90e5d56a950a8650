import { StyleSheet } from 'react-native'
import { GAP, theme, TOUCH } from '../../../themes'

export const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
  },
  ruled: { borderTopWidth: 1, borderTopColor: theme.raised },
  place: { minWidth: 24, textAlign: 'center' },
  name: { flex: 1 },
  figure: { width: 22, textAlign: 'center' },
})
