import { StyleSheet } from 'react-native'

export const styles = StyleSheet.create({
  nudges: { flexDirection: 'row', alignItems: 'center', gap: 6 },
})
