import { StyleSheet } from 'react-native'

export const styles = StyleSheet.create({
  caption: { flex: 1 },
  details: { fontSize: 12 },
})
