import { StyleSheet } from 'react-native'
import { theme } from '../../../themes'

export const styles = StyleSheet.create({
  empty: { borderRadius: 6, backgroundColor: theme.raised },
})
