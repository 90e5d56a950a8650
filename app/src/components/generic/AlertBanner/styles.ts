import { StyleSheet } from 'react-native'
import { GAP, PADDING, theme } from '../../../themes'

export const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: GAP,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    gap: 0,
    backgroundColor: theme.raised,
    borderWidth: 1,
  },
  push: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: PADDING,
    padding: PADDING,
    paddingRight: 0,
  },
  words: { flex: 1 },
})
