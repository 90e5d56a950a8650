import { StyleSheet } from 'react-native'
import { GAP } from '../../../themes'

export const styles = StyleSheet.create({
  graphs: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  empty: { padding: 0 },
})
