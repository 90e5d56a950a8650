import { StyleSheet } from 'react-native'
import { GAP, PADDING } from '../../../themes'

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: 4,
  },
  target: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: PADDING,
    paddingVertical: GAP,
    paddingLeft: PADDING,
  },
  titles: { flex: 1 },
})
