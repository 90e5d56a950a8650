import { StyleSheet } from 'react-native'
import { TOUCH } from '../../themes'

const SWATCH = 36
const centred = { alignItems: 'center', justifyContent: 'center' } as const

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2 },
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    maxWidth: 360,
  },
  swatchTarget: { ...centred, width: TOUCH, height: TOUCH },
  swatch: { ...centred, width: SWATCH, height: SWATCH, borderRadius: SWATCH },
})
