import memoize from 'lodash/memoize'
import type { ReactNode } from 'react'
import {
  Text as NativeText,
  StyleSheet,
  type TextProps,
  type TextStyle,
} from 'react-native'
import { DENSE_SCALE } from './scale'
import { styles, variants } from './styles'

interface Props extends TextProps {
  variant?: keyof typeof variants
  color?: string
  bold?: boolean
  dense?: boolean
}

// One registered style for each look: a match redraws a hundred texts a poll, and merging styles is most of their cost.
const lookOf = memoize(
  (
    variant: keyof typeof variants,
    color: string | undefined,
    bold: boolean,
  ): TextStyle =>
    StyleSheet.create({
      look: {
        ...styles.base,
        ...variants[variant],
        ...(bold && styles.bold),
        ...(color && { color }),
      },
    }).look,
  (variant, color, bold) => variant + color + bold,
)

export function Text({
  variant = 'body',
  color,
  bold = false,
  dense,
  style,
  ...props
}: Props): ReactNode {
  'use no memo' // Its rest props are new each time, so there is nothing to keep.
  return (
    <NativeText
      maxFontSizeMultiplier={dense ? DENSE_SCALE : undefined}
      style={[lookOf(variant, color, bold), style]}
      {...props}
    />
  )
}
