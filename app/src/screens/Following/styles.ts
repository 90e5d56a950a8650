import { StyleSheet } from 'react-native'
import { GAP, TOUCH } from '../../themes'

export const styles = StyleSheet.create({
  note: { maxWidth: '55%', textAlign: 'right' },
  warnings: { gap: GAP },
  section: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    // "Alerts" stands over the switches, left of the stars.
    paddingRight: TOUCH + GAP,
  },
})
