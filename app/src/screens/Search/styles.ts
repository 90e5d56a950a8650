import { StyleSheet } from 'react-native'
import { listContent } from '../../components/ui/Screen/styles'
import { GAP, RADIUS, theme, TOUCH } from '../../themes'

export const styles = StyleSheet.create({
  fieldRow: { ...listContent, flexGrow: 0, paddingBottom: 4 },
  field: {
    minHeight: TOUCH,
    paddingHorizontal: TOUCH,
    borderRadius: RADIUS,
    backgroundColor: theme.raised,
    color: theme.text,
    fontSize: 16,
  },
  glass: {
    position: 'absolute',
    width: TOUCH,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  clear: { position: 'absolute', right: 0, height: '100%' },
  names: { gap: GAP },
})
