import { StyleSheet } from 'react-native'
import { GAP } from '../../themes'

export const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  more: { alignSelf: 'center' },
  overview: { gap: GAP },
})
