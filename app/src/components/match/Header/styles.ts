import { StyleSheet } from 'react-native'
import { GAP, theme } from '../../../themes'

export const styles = StyleSheet.create({
  card: { paddingHorizontal: GAP, paddingTop: 6, paddingBottom: 4, gap: 2 },
  teams: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 58 },
  team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP },
  mirrored: { flexDirection: 'row-reverse' },
  names: { flex: 1, gap: 3 },
  name: { fontSize: 14, lineHeight: 16 },
  right: { textAlign: 'right' },
  standing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 16,
  },
  lead: { fontSize: 12, color: theme.gold },
  score: { alignItems: 'center', minWidth: 96 },
  figures: { fontSize: 24, lineHeight: 28 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 5 },
})
