import { StyleSheet } from 'react-native'

export const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
})
