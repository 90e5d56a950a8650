import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'

const DRAG_FROM = 6

/** The callbacks must keep their identity, or the gesture is set up again with every poll. */
export interface ScrubProps {
  /** Leaves an upright drag to the list around it. */
  isInList?: boolean
  /** When a finger lands, and as it moves. */
  onMove(x: number): void
  onRelease(): void
}

/** Covers its parent, and follows a finger across it. */
export const Scrub = memo(function Scrub({
  isInList = false,
  onMove,
  onRelease,
}: ScrubProps): ReactNode {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onBegin(({ x }) => onMove(x))
    .onUpdate(({ x }) => onMove(x))
    .onFinalize(onRelease)
  return (
    <GestureDetector
      gesture={
        isInList
          ? pan.activeOffsetX([-DRAG_FROM, DRAG_FROM])
          : pan.minDistance(0)
      }
    >
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  )
})
