import { StyleSheet } from 'react-native'
import { theme, TOUCH } from '../../../themes'

export const styles = StyleSheet.create({
  picker: { flexDirection: 'row' },
  target: { height: TOUCH, paddingHorizontal: 2, justifyContent: 'center' },
  pill: {
    height: 32,
    minWidth: TOUCH - 4,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.raised,
  },
  narrow: { minWidth: 30 },
  withoutStats: { textDecorationLine: 'line-through' },
})
