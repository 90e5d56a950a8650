import { StyleSheet } from 'react-native'
import { GAP, PADDING, RADIUS, theme, TOUCH } from '../../../themes'

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: PADDING,
    borderRadius: RADIUS,
    backgroundColor: theme.raised,
    color: theme.text,
    fontSize: 18,
    fontVariant: ['tabular-nums'],
  },
  label: { marginTop: GAP },
  pick: { flex: 1 },
  outcome: {
    marginTop: 4,
    paddingTop: GAP,
    borderTopWidth: 1,
    borderTopColor: theme.line,
  },
  delay: { flex: 1, textAlign: 'center' },
})
