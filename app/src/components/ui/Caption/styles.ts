import { StyleSheet } from 'react-native'
import { GAP, PADDING, RADIUS, theme } from '../../../themes'

export const styles = StyleSheet.create({
  host: { flex: 1 },
  row: {
    position: 'absolute',
    left: PADDING,
    right: PADDING,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    paddingHorizontal: PADDING,
    paddingVertical: GAP,
    borderRadius: RADIUS,
    backgroundColor: theme.text,
    textAlign: 'center',
    overflow: 'hidden',
  },
})
