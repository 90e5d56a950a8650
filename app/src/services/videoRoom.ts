// The one video view never moves in the tree. Screens leave room for it, and it floats there.
import { createSignal } from './signal'

/** In points, from the app's top left corner. */
export interface VideoPlace {
  x: number
  y: number
  width: number
  height: number
  isDocked: boolean
}

export const videoRoom = createSignal<VideoPlace | null>(null)

/** Whether the cast's own match is on screen. Elsewhere the video docks under the screen. */
export const isAtMatch = createSignal(false)
