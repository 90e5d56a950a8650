import { StyleSheet } from 'react-native'
import { colors, faded } from '../../../colors'

export const styles = StyleSheet.create({
  slot: { borderRadius: 4, backgroundColor: faded(colors.night, 0.7) },
})
