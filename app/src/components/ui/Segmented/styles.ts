import { StyleSheet } from 'react-native'
import { GAP, RADIUS, theme, TOUCH } from '../../../themes'

export const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS,
    backgroundColor: theme.raised,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH,
    paddingHorizontal: GAP,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
