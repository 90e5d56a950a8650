import { StyleSheet } from 'react-native'
import { colors, faded } from '../../../colors'
import { EDGE, GAP, theme } from '../../../themes'

export const PORTRAIT = 34
const LEAD_IN = EDGE + 4 + PORTRAIT + 6
const ONE_LINE_FIGURES = 340

export const styles = StyleSheet.create({
  board: { flex: 1 },
  pinned: { flexGrow: 0, flexBasis: 'auto' },
  columns: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    height: 30,
    paddingRight: 6,
  },
  teamColumn: {
    width: LEAD_IN,
    justifyContent: 'center',
    paddingLeft: EDGE + 4,
  },
  column: { flexBasis: 0, justifyContent: 'center', alignItems: 'flex-end' },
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
    alignItems: 'center',
    gap: 6,
    paddingLeft: EDGE + 4,
    paddingRight: 6,
    borderRadius: GAP,
    backgroundColor: theme.card,
    overflow: 'hidden',
  },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderLeftWidth: EDGE,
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
  twoLines: { flex: 1, gap: 2 },
  oneLine: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    flexGrow: 1,
    flexShrink: 1,
  },
  name: { fontSize: 13, flexShrink: 1 },
  purse: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 2,
    gap: 2,
  },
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
  figures: { flexDirection: 'row', flexGrow: 1 },
  oneLineFigures: { flexGrow: 0, width: ONE_LINE_FIGURES },
  figure: { flexBasis: 0, textAlign: 'right', fontSize: 13 },
  narrowFigure: { fontSize: 12 },
})

/** Each column's share of the width, in the heading and the rows alike. */
export const columnWidths = StyleSheet.create({
  kills: { flexGrow: 2 },
  deaths: { flexGrow: 2.9 },
  assists: { flexGrow: 2.9 },
  lastHits: { flexGrow: 4.4 },
  denies: { flexGrow: 3 },
  netWorth: { flexGrow: 5.4 },
  gpm: { flexGrow: 4.4 },
  xpm: { flexGrow: 4.4 },
  level: { flexGrow: 3.2 },
})
