import { StyleSheet } from 'react-native'
import { TOUCH } from '../../../themes'

export const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underline: {
    position: 'absolute',
    left: 6,
    right: 6,
    bottom: 2,
    height: 2,
    borderRadius: 1,
  },
})
