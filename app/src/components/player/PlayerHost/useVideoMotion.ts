import { useEffect } from 'react'
import type { ViewStyle } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'
import {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import type { VideoPlace } from '../../../services/videoRoom'
import { DOCKED_HEIGHT, VIDEO_ASPECT } from '../VideoRoom/styles'

const GLIDE = { duration: 220, easing: Easing.out(Easing.cubic) }
/** A finger must move this far to drag, and this far for the drag to count. */
const DRAG_START = 10
const DRAG_ENOUGH = 48
const UNPLACED = { x: 0, y: 0, width: 1, height: 1, openness: 0 }

interface VideoMotion {
  cardStyle: AnimatedStyle<ViewStyle>
  pictureStyle: AnimatedStyle<ViewStyle>
  drag: PanGesture
}

/** Moves the video to its place. A drag up or down shrinks or grows it, and then calls `onDragged`. */
export function useVideoMotion(
  place: VideoPlace | null,
  onDragged: () => void,
): VideoMotion {
  const { x, y, width, height } = place ?? UNPLACED
  const openness = place?.isDocked === false ? 1 : 0
  /** At an `openness` of 0 the picture is a thumbnail beside the text; at 1 it fills the card. */
  const shape = useSharedValue(UNPLACED)

  useEffect(() => {
    const target = { x, y, width, height, openness }
    const isAppearing = [width, shape.get().width].includes(UNPLACED.width)
    shape.set(isAppearing ? target : withTiming(target, GLIDE))
  }, [shape, x, y, width, height, openness])

  const drag = Gesture.Pan()
    .activeOffsetY([-DRAG_START, DRAG_START])
    .onUpdate(({ translationY }) => {
      const openHeight = openness ? height : width / VIDEO_ASPECT
      const moved = Math.min(Math.abs(translationY) / openHeight, 1)
      const open = openness ? 1 - moved : moved
      const dragged = interpolate(open, [0, 1], [DOCKED_HEIGHT, openHeight])
      shape.set({ x, y, width, height: dragged, openness: open })
    })
    .onEnd(({ translationY }, isDone) => {
      shape.set(withTiming({ x, y, width, height, openness }, GLIDE))
      if (isDone && Math.abs(translationY) > DRAG_ENOUGH)
        scheduleOnRN(onDragged)
    })

  const cardStyle = useAnimatedStyle(() => {
    const now = shape.get()
    return { left: now.x, top: now.y, width: now.width, height: now.height }
  })
  const pictureStyle = useAnimatedStyle(() => ({
    width: interpolate(
      shape.get().openness,
      [0, 1],
      [DOCKED_HEIGHT * VIDEO_ASPECT, shape.get().width],
    ),
  }))
  return { cardStyle, pictureStyle, drag }
}
