import memoize from 'lodash/memoize'
import type { TextStyle } from 'react-native'
import { styles, variants } from './styles'

/** One object for each look, so that a redraw finds the style unchanged. */
export const lookOf = memoize(
  (
    variant: keyof typeof variants = 'body',
    color?: string,
    bold = false,
  ): TextStyle => ({
    ...styles.base,
    ...variants[variant],
    ...(bold && styles.bold),
    ...(color && { color }),
  }),
  (...look) => look.join(),
)
