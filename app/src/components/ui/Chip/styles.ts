import { StyleSheet } from 'react-native'
import { PADDING, theme, TOUCH } from '../../../themes'

export const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    paddingHorizontal: PADDING,
    borderRadius: 999,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: theme.raised,
  },
  label: { fontSize: 13, flexShrink: 1 },
})
