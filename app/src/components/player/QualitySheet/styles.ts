import { StyleSheet } from 'react-native'
import { PADDING, TOUCH } from '../../../themes'

export const styles = StyleSheet.create({
  choice: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: PADDING,
  },
  name: { flex: 1 },
})
