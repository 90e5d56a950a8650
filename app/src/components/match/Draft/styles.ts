import { StyleSheet } from 'react-native'
import { theme } from '../../../themes'

const MARK = 3

export const styles = StyleSheet.create({
  picks: { flexDirection: 'row', alignItems: 'center' },
  turn: { flex: 1, alignItems: 'center' },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 0.5,
    paddingVertical: 2,
  },
  next: { position: 'absolute', borderRadius: 6, borderWidth: 1.5 },
  banRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bans: {
    flexGrow: 1,
    flexWrap: 'nowrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  group: { flexDirection: 'row' },
  divider: {
    width: 1,
    height: 18,
    marginHorizontal: 2,
    backgroundColor: theme.line,
  },
  // Radiant's mark is above the hero and Dire's below, as on the graphs.
  ban: { paddingVertical: MARK + 2 },
  mark: {
    position: 'absolute',
    left: 2,
    right: 2,
    height: MARK - 1,
    borderRadius: 1,
  },
  radiant: { top: 1, backgroundColor: theme.radiant },
  dire: { bottom: 1, backgroundColor: theme.dire },
  noBans: { paddingVertical: 4 },
})
