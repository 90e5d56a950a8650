import { StyleSheet } from 'react-native'

export const VIDEO_ASPECT = 16 / 9
/** Around a picture of another shape, and over it behind the controls. */
export const VIDEO_BLACK = '#000000'
export const DOCKED_HEIGHT = 64

export const styles = StyleSheet.create({
  docked: { height: DOCKED_HEIGHT },
  expanded: { width: '100%', aspectRatio: VIDEO_ASPECT },
})
