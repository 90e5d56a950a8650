import { StyleSheet } from 'react-native'
import { GAP, PADDING, RADIUS, theme } from '../../../themes'

/** How far a row must be swiped. */
export const UNFOLLOW_AFTER = 96

export const styles = StyleSheet.create({
  swipe: { borderRadius: RADIUS },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    backgroundColor: theme.card,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: PADDING,
    padding: PADDING,
    paddingRight: GAP,
  },
  name: { flex: 1 },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: PADDING,
    backgroundColor: theme.dire,
  },
})
