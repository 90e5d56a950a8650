import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps as NativeProps } from 'react-native'
import { lookOf } from './look'
import { DENSE_SCALE } from './scale'
import type { variants } from './styles'

export interface TextProps extends Pick<
  NativeProps,
  | 'style'
  | 'children'
  | 'numberOfLines'
  | 'allowFontScaling'
  | 'role'
  | 'aria-label'
  | 'aria-hidden'
  | 'aria-live'
> {
  variant?: keyof typeof variants
  color?: string
  bold?: boolean
  dense?: boolean
}

export function Text({
  variant,
  color,
  bold,
  dense,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={dense ? DENSE_SCALE : undefined}
      style={[lookOf(variant, color, bold), style]}
      {...props}
    />
  )
}
