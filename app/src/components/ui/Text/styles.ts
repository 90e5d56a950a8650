import { StyleSheet } from 'react-native'
import { theme } from '../../../themes'

export const styles = StyleSheet.create({
  base: { color: theme.text, fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '700' },
})

export const variants = StyleSheet.create({
  title: { fontSize: 22, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 14 },
  subtext: { fontSize: 13, color: theme.subtext },
  caption: { fontSize: 11, color: theme.subtext },
})
