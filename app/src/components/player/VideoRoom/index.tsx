import isEqual from 'lodash/isEqual'
import { useLayoutEffect, useRef, type ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useOffline } from '../../../hooks/useOffline'
import { useServerNow } from '../../../hooks/useServerNow'
import { videoRoom } from '../../../services/videoRoom'
import { styles } from './styles'

interface Props {
  isDocked: boolean
  /** False on a screen that another covers: the room is kept, but the video is elsewhere. */
  isInUse?: boolean
}

/** An empty box that the video floats over. */
export function VideoRoom({ isDocked, isInUse = true }: Props): ReactNode {
  const view = useRef<View>(null)
  const report = (): void => {
    if (!isInUse) return
    view.current?.measure((_left, _top, width, height, x, y) => {
      const room = { x, y, width, height, isDocked }
      if (width > 0 && !isEqual(room, videoRoom.get())) videoRoom.set(room)
    })
  }

  // A view is not told when something above it pushes it along, so it measures itself again
  // on the likely causes, and once a second for any other.
  useWindowDimensions()
  useOffline()
  useServerNow(isInUse)
  useLayoutEffect(report)

  return (
    <View
      ref={view}
      collapsable={false}
      onLayout={report}
      style={isDocked ? styles.docked : styles.expanded}
    />
  )
}
