import { StyleSheet } from 'react-native'
import { TOUCH } from '../../../themes'

export const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH,
    marginLeft: 4,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
