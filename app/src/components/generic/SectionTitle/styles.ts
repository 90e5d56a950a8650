import { StyleSheet } from 'react-native'
import { GAP, theme } from '../../../themes'

export const styles = StyleSheet.create({
  // Opaque, since cards scroll under it.
  title: {
    paddingTop: GAP,
    paddingBottom: 4,
    backgroundColor: theme.background,
  },
})
