import { StyleSheet } from 'react-native'
import { PADDING } from '../../../themes'

export const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: PADDING,
    padding: 2 * PADDING,
  },
  message: { textAlign: 'center', fontSize: 15, maxWidth: 320 },
})
