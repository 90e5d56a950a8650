import type { TextStyle } from 'react-native'
import { styles, variants } from './styles'

export const lookOf = (
  variant: keyof typeof variants = 'body',
  color?: string,
  bold = false,
): TextStyle => ({
  ...styles.base,
  ...variants[variant],
  ...(bold && styles.bold),
  ...(color && { color }),
})
