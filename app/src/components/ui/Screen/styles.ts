import { StyleSheet } from 'react-native'
import { COLUMN_WIDTH, GAP, PADDING, theme } from '../../../themes'

const column = {
  width: '100%',
  maxWidth: COLUMN_WIDTH,
  alignSelf: 'center',
} as const

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.background },
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: PADDING,
  },
  barWithBack: { paddingLeft: 0, paddingRight: GAP },
  titles: { flex: 1 },
  column,
})

/** For a list's `contentContainerStyle`: the padded column that every list sits in. */
export const listContent = StyleSheet.create({
  column: { ...column, flexGrow: 1, padding: PADDING, paddingTop: 0, gap: GAP },
}).column

/** The screens of cards that a list keeps drawn. The default of 21 holds up the next tap. */
export const LIST_WINDOW = 7
