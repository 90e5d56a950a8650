import { StyleSheet } from 'react-native'
import { GAP, theme, TOUCH } from '../../../themes'

export const THUMB = 16

export const styles = StyleSheet.create({
  timeline: { borderTopWidth: 1, borderTopColor: theme.raised, marginTop: 4 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingRight: GAP,
    paddingVertical: 2,
  },
  slider: { flex: 1, height: TOUCH },
  wait: { width: TOUCH, height: TOUCH },
  problem: { textAlign: 'center', paddingTop: 4 },
  edge: { minWidth: 68 },
})
