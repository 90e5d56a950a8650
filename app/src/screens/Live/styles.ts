import { StyleSheet } from 'react-native'
import { GAP, TOUCH } from '../../themes'

export const styles = StyleSheet.create({
  fold: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: GAP,
  },
})
