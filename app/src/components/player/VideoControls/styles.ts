import { StyleSheet } from 'react-native'
import { faded } from '../../../colors'
import { GAP, PADDING, TOUCH } from '../../../themes'
import { VIDEO_BLACK } from '../VideoRoom/styles'

const PLAY_SIZE = 56
/** Dark enough for white text to keep its contrast on a white picture. */
const SCRIM = faded(VIDEO_BLACK, 0.55)

const row = {
  flexDirection: 'row',
  alignItems: 'center',
  pointerEvents: 'box-none',
} as const

export const styles = StyleSheet.create({
  fill: StyleSheet.absoluteFill,
  layer: { flex: 1, backgroundColor: SCRIM, pointerEvents: 'box-none' },
  faded: { opacity: 0 },
  overControls: { zIndex: 1 },
  top: row,
  title: { ...row, flex: 1 },
  channel: { flexShrink: 1 },
  quality: {
    flexDirection: 'row',
    alignItems: 'center',
    height: TOUCH,
    paddingLeft: GAP,
  },
  middle: { ...row, flex: 1, justifyContent: 'center' },
  play: {
    width: PLAY_SIZE,
    height: PLAY_SIZE,
    borderRadius: PLAY_SIZE / 2,
    backgroundColor: SCRIM,
  },
  bottom: { ...row, minHeight: TOUCH, paddingHorizontal: GAP },
  trouble: {
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: PADDING,
  },
  troubleText: { textAlign: 'center' },
})
