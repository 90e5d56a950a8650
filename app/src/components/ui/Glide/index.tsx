import type { ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'

export interface GlideProps {
  x: number
  y: number
  /** How long the way to this place takes; 0 to jump. */
  ms: number
  easing: 'linear' | 'ease-in-out'
  style: StyleProp<ViewStyle>
  children: ReactNode
}

/** Holds its content at a place and glides when that changes, unless the fan wants less motion. */
export function Glide({
  x,
  y,
  ms,
  easing,
  style,
  children,
}: GlideProps): ReactNode {
  const motion = {
    transform: [{ translateX: x }, { translateY: y }],
    transitionProperty: 'transform',
    transitionTimingFunction: easing,
    transitionDuration: useReducedMotion() ? 0 : ms,
  } as const
  return <Animated.View style={[style, motion]}>{children}</Animated.View>
}
