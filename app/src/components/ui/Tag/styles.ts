import { StyleSheet } from 'react-native'

export const styles = StyleSheet.create({
  tag: { fontSize: 12, textTransform: 'uppercase', letterSpacing: 0.4 },
})
