import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'
import { styles, variants } from './styles'

/** Text in a table or on a chart grows only this far with the system's text size. */
const DENSE_SCALE = 1.2

interface Props extends TextProps {
  variant?: keyof typeof variants
  color?: string
  bold?: boolean
  dense?: boolean
}

export function Text({
  variant = 'body',
  color,
  bold,
  dense,
  style,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={dense ? DENSE_SCALE : undefined}
      style={[
        styles.base,
        variants[variant],
        bold && styles.bold,
        color !== undefined && { color },
        style,
      ]}
      {...props}
    />
  )
}
