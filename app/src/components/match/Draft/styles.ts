import { StyleSheet } from 'react-native'
import { faded } from '../../../colors'
import { theme } from '../../../themes'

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
  banRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 2,
  },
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
  // Radiant's bar is above the hero and Dire's below, as on the graphs.
  ban: {
    marginHorizontal: 0.5,
    paddingHorizontal: 0,
    paddingVertical: 1,
    borderRadius: 3,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  radiant: {
    borderTopColor: theme.radiant,
    backgroundColor: faded(theme.radiant, 0.14),
  },
  dire: {
    borderBottomColor: theme.dire,
    backgroundColor: faded(theme.dire, 0.16),
  },
  noBans: { paddingVertical: 4 },
})
