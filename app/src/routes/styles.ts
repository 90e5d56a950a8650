import { StyleSheet } from 'react-native'
import { theme } from '../themes'

export const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: theme.background },
  tabLabel: { fontFamily: 'System', fontSize: 11, flexShrink: 0 },
  tabIcon: { height: 24 },
})
