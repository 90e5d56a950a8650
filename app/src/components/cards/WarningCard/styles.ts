import { StyleSheet } from 'react-native'
import { EDGE, PADDING } from '../../../themes'

export const styles = StyleSheet.create({
  card: { paddingLeft: PADDING + EDGE, gap: 4 },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
})
