import { useCallback, useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

export interface Size {
  width: number
  height: number
}

/** A view's size, and the `onLayout` that reports it. 0 by 0 until it has been laid out. */
export function useSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 })
  const onLayout = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // A screen that another covers reports no size on the web.
      if (layout.width > 0)
        setSize({ width: layout.width, height: layout.height })
    },
    [],
  )
  return [size, onLayout]
}
