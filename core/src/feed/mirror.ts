import { patch, type Shape } from '../codec/shape'

/** The app's copy of a value that has no history, such as the Live list or a match's casts. */
export interface Mirror<T> {
  /** A hash of the value, so every backend of a group knows it by the same name. */
  tag: string
  value: T
}

export interface MirrorUpdate {
  tag: string
  /** Whether the patch starts from nothing, because the server did not know the app's tag. */
  isWhole: boolean
  patch: Uint8Array
}

export const emptyMirror = <T>(shape: Shape<T>): Mirror<T> => ({
  tag: '',
  value: shape.empty,
})

/** `asked` is the mirror whose tag the request carried. */
export function updateMirror<T>(
  shape: Shape<T>,
  asked: Mirror<T>,
  update: MirrorUpdate | null,
): Mirror<T> {
  if (!update) return asked
  return {
    tag: update.tag,
    value: patch(
      shape,
      update.isWhole ? shape.empty : asked.value,
      update.patch,
    ),
  }
}
