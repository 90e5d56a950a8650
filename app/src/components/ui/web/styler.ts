// A poll redraws hundreds of views and texts. On the web, React Native's own cost several times
// what the element does, so the ones that need no ref, layout or gesture are plain elements.
import type { CSSProperties } from 'react'
import { StyleSheet } from 'react-native'
import './elements.css'

/** On the web, StyleSheet is also the function that turns styles into classes. */
const resolve = StyleSheet as unknown as (
  style: unknown,
) => [classes: string, inline: CSSProperties | null]

interface Styled {
  className: string
  style: CSSProperties | undefined
}

export type Styler = (style: object | false | '' | null | undefined) => Styled

/** Turns styles into the attributes of one `kind` of element from elements.css, once for each style. */
export function createStyler(kind: string, base: object = {}): Styler {
  const known = new WeakMap<object, Styled>()
  StyleSheet.create({ base })
  return (given) => {
    const key = given || base
    let styled = known.get(key)
    if (!styled) {
      const [classes, inline] = resolve([base, given])
      styled = { className: `${kind} ${classes}`, style: inline ?? undefined }
      known.set(key, styled)
    }
    return styled
  }
}
