import { StyleSheet } from 'react-native'
import { GAP, theme } from '../../../themes'

export const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    padding: 4,
    marginBottom: GAP,
    backgroundColor: theme.gold,
  },
})
