import { StyleSheet } from 'react-native'
import { RADIUS, theme } from '../../../themes'
import { VIDEO_BLACK } from '../VideoRoom/styles'

export const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    borderRadius: RADIUS,
    backgroundColor: theme.raised,
    overflow: 'hidden',
  },
  full: { borderRadius: 0 },
  unseen: { opacity: 0, pointerEvents: 'none' },
  screen: { height: '100%', backgroundColor: VIDEO_BLACK },
  picture: { width: '100%', height: '100%' },
  controls: StyleSheet.absoluteFill,
})
