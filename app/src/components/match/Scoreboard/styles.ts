import { StyleSheet } from 'react-native'
import { colors, faded } from '../../../colors'
import { EDGE, GAP, theme } from '../../../themes'

export const PORTRAIT = 34
const LEAD_IN = EDGE + 4 + PORTRAIT + 6

export const styles = StyleSheet.create({
  board: { flex: 1 },
  pinned: { flexGrow: 0, flexBasis: 'auto' },
  columns: {
    flexDirection: 'row',
    height: 30,
    paddingRight: 6,
  },
  teamColumn: {
    width: LEAD_IN,
    justifyContent: 'center',
    paddingLeft: EDGE + 4,
  },
  statColumns: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  column: { justifyContent: 'center', alignItems: 'flex-end' },
  place: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    paddingBottom: 2,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    rowGap: 2,
    paddingLeft: LEAD_IN,
    paddingRight: 6,
    borderRadius: GAP,
    backgroundColor: theme.card,
  },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderLeftWidth: EDGE,
    borderRadius: GAP,
    zIndex: -1,
  },
  radiant: {
    backgroundColor: faded(theme.radiant, 0.11),
    borderLeftColor: theme.radiant,
  },
  dire: {
    backgroundColor: faded(theme.dire, 0.13),
    borderLeftColor: theme.dire,
  },
  portrait: {
    position: 'absolute',
    left: EDGE + 4,
    top: '50%',
    marginTop: -PORTRAIT / 2,
    width: PORTRAIT,
    height: PORTRAIT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  respawn: { position: 'absolute', fontSize: 16 },
  ultimate: {
    position: 'absolute',
    right: -2,
    bottom: -1,
    width: 9,
    height: 9,
    borderWidth: 1,
    borderColor: colors.night,
    backgroundColor: colors.teal,
    transform: [{ rotate: '45deg' }],
  },
  name: { fontSize: 13, flexShrink: 1, marginRight: 3 },
  gold: { flexGrow: 1, flexShrink: 0 },
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 14,
    paddingVertical: 6,
  },
  keyEntry: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  inKey: { position: 'relative', right: 0, bottom: 0 },
  items: { flexDirection: 'row', gap: 1.5 },
})
