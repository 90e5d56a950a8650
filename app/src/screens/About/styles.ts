import { StyleSheet } from 'react-native'
import { theme } from '../../themes'

export const styles = StyleSheet.create({
  paragraph: { color: theme.figure, lineHeight: 20 },
})
