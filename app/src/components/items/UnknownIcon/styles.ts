import { StyleSheet } from 'react-native'
import { theme } from '../../../themes'

export const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.raised,
  },
})
