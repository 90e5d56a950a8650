import { StyleSheet } from 'react-native'
import { PADDING, RADIUS, theme } from '../../../themes'

/** How far a row must be swiped. */
export const UNFOLLOW_AFTER = 96

export const styles = StyleSheet.create({
  swipe: { borderRadius: RADIUS },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: PADDING,
    backgroundColor: theme.dire,
  },
})
