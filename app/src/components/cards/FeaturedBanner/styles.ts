import { StyleSheet } from 'react-native'
import { PADDING } from '../../../themes'

export const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: PADDING },
  titles: { flex: 1, gap: 2 },
})
