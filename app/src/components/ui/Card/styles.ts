import { StyleSheet } from 'react-native'
import { EDGE, GAP, PADDING, RADIUS, theme } from '../../../themes'

export const styles = StyleSheet.create({
  card: {
    padding: PADDING,
    gap: GAP,
    borderRadius: RADIUS,
    backgroundColor: theme.card,
  },
  clipped: { overflow: 'hidden' },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: EDGE },
})
