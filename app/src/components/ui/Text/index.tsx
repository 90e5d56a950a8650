import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'
import { DENSE_SCALE } from './scale'
import { styles, variants } from './styles'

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
