import type { ReactNode } from 'react'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { styles } from './styles'

const SLIDE_MS = 300

interface Props {
  rank: number
  height: number
  children: ReactNode
}

/** Holds a row at its rank, and slides it when that changes. */
export function Place({ rank, height, children }: Props): ReactNode {
  const top = rank * height
  const slide = useAnimatedStyle(
    () => ({
      transform: [{ translateY: withTiming(top, { duration: SLIDE_MS }) }],
    }),
    [top],
  )
  return (
    <Animated.View style={[styles.place, { height }, slide]}>
      {children}
    </Animated.View>
  )
}
