import { StyleSheet } from 'react-native'
import { theme } from '../../../themes'

export const styles = StyleSheet.create({
  pips: { flexDirection: 'row', gap: 3 },
  pip: { width: 12, height: 5, borderRadius: 3, backgroundColor: theme.line },
  won: { backgroundColor: theme.text },
})
