// A poll redraws hundreds of views and texts. On the web, React Native's own cost several times
// what the element does, so the ones that need no ref, layout or gesture are plain elements.
import type { CSSProperties } from 'react'
import { StyleSheet } from 'react-native'
import './elements.css'

/** On the web, StyleSheet is also the function that turns styles into classes. */
const resolve = StyleSheet as unknown as (
  style: unknown,
) => [classes: string, inline: CSSProperties | null]

/** The classes and the inline style of an element, given its `kind` from elements.css. */
export function styled(
  kind: string,
  style: unknown,
): [className: string, inline: CSSProperties | undefined] {
  const [classes, inline] = resolve(style)
  return [`${kind} ${classes}`, inline ?? undefined]
}
