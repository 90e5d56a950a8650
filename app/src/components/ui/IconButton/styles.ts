import { StyleSheet } from 'react-native'
import { TOUCH } from '../../../themes'

export const styles = StyleSheet.create({
  button: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
