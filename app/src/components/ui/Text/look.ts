import memoize from 'lodash/memoize'
import { StyleSheet, type TextStyle } from 'react-native'
import { styles, variants } from './styles'

/** One registered style for each look: a match redraws a hundred texts a poll, and merging styles is most of their cost. */
export const lookOf = memoize(
  (
    variant: keyof typeof variants = 'body',
    color?: string,
    bold = false,
  ): TextStyle =>
    StyleSheet.create({
      look: {
        ...styles.base,
        ...variants[variant],
        ...(bold && styles.bold),
        ...(color && { color }),
      },
    }).look,
  (variant, color, bold) => `${variant} ${color} ${bold}`,
)
