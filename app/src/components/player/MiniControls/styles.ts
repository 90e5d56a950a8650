import { StyleSheet } from 'react-native'
import { GAP } from '../../../themes'
import { DOCKED_HEIGHT, VIDEO_ASPECT } from '../VideoRoom/styles'

export const styles = StyleSheet.create({
  row: { height: DOCKED_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: DOCKED_HEIGHT * VIDEO_ASPECT + GAP,
  },
})
