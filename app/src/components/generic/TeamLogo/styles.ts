import { StyleSheet } from 'react-native'

export const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  logo: { width: '86%', height: '86%' },
})
