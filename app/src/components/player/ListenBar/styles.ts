import { StyleSheet } from 'react-native'
import { COLUMN_WIDTH, GAP, PADDING, RADIUS, theme } from '../../../themes'

export const styles = StyleSheet.create({
  dock: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    padding: GAP,
    paddingTop: 4,
  },
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    backgroundColor: theme.raised,
  },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: PADDING,
    paddingVertical: 4,
    paddingLeft: PADDING,
    paddingRight: 4,
  },
})
