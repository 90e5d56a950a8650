import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

export interface Size {
  width: number
  height: number
}

const styles = StyleSheet.create({
  ruler: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
})

/** A box's size, and the unseen ruler to put in it. 0 by 0 until it has been laid out. */
export function useSize(): [Size, ReactNode] {
  const [size, setSize] = useState({ width: 0, height: 0 })
  const [ruler] = useState(() => (
    <View
      style={styles.ruler}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another covers reports no size on the web.
        if (layout.width > 0)
          setSize({ width: layout.width, height: layout.height })
      }}
    />
  ))
  return [size, ruler]
}
