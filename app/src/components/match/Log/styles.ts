import { StyleSheet } from 'react-native'
import { EDGE, GAP, theme } from '../../../themes'

export const ROW_GAP = 2

export const styles = StyleSheet.create({
  log: { flex: 1 },
  filters: { flexGrow: 0, flexShrink: 0 },
  filterRow: { gap: 6 },
  list: { flexGrow: 1 },
  row: {
    marginBottom: ROW_GAP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GAP,
    borderRadius: GAP,
    borderLeftWidth: EDGE,
    backgroundColor: theme.card,
    // A browser then moves the row to make room for another without painting it again.
    transform: [{ translateY: 0 }],
  },
  fight: { backgroundColor: theme.raised },
  clock: { minWidth: 36 },
  words: { flex: 1, gap: 4 },
  victims: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    overflow: 'hidden',
  },
  tally: { marginRight: 2 },
  secondTally: { marginLeft: GAP },
  newer: { position: 'absolute', top: 48, alignSelf: 'center' },
})
