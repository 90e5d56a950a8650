import { StyleSheet } from 'react-native'
import { GAP, PADDING } from '../../../themes'

export const HEADING_HEIGHT = 22

export const styles = StyleSheet.create({
  card: { paddingHorizontal: PADDING, paddingVertical: GAP, gap: 0 },
  heading: {
    height: HEADING_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
  },
  title: { flex: 1 },
  labels: StyleSheet.absoluteFill,
  label: { position: 'absolute' },
  minute: { width: 40, textAlign: 'center' },
  centred: { textAlign: 'center' },
})
