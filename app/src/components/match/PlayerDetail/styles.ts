import { StyleSheet } from 'react-native'
import { GAP, PADDING, theme } from '../../../themes'

export const LANE_LABEL = 18

export const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: { gap: GAP, paddingBottom: GAP },
  switcher: { flexDirection: 'row', alignItems: 'center' },
  choice: {
    flex: 1,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: {
    position: 'absolute',
    left: 2,
    right: 2,
    bottom: 2,
    height: 2,
    borderRadius: 1,
  },
  summary: { paddingLeft: PADDING + 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  grow: { flex: 1 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP },
  stat: { width: '25%', minWidth: 76, paddingRight: 4 },
  slots: { flexDirection: 'row', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  item: { minWidth: 38, alignItems: 'center', gap: 2 },
  point: {
    width: 32,
    height: 44,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.raised,
  },
  letter: { width: 22, textAlign: 'center' },
  lane: { flexDirection: 'row', alignItems: 'center' },
  laneLabel: { width: LANE_LABEL },
  axis: { height: 14, marginLeft: LANE_LABEL },
  minute: { position: 'absolute', width: 40, textAlign: 'center' },
})
