import { StyleSheet } from 'react-native'
import { GAP, PADDING, RADIUS, theme } from '../../../themes'

export const styles = StyleSheet.create({
  backdrop: StyleSheet.absoluteFill,
  corner: {
    flex: 1,
    width: '100%',
    maxWidth: 430,
    alignSelf: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    margin: GAP,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
    boxShadow: `0 0 32px 12px ${theme.background}`,
  },
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: PADDING },
  title: { flex: 1 },
  content: { padding: PADDING, paddingTop: 0, gap: 4 },
})
