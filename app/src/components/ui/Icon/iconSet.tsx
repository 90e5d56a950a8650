import createIconSet from '@expo/vector-icons/createIconSet'
import type { ReactNode } from 'react'
import type { TextStyle } from 'react-native'

export interface IconProps<Name> {
  name: Name
  size: number
  color: string
  /** From a StyleSheet. */
  style?: TextStyle
}

export interface IconSet<Name> {
  Letter(props: IconProps<Name>): ReactNode
  load(): Promise<void>
}

/** A font whose letters are pictures, each a square of `size`. */
export function iconSet<Name extends string>(
  family: string,
  codes: Record<Name, number>,
  font: number,
): IconSet<Name> {
  const Icons = createIconSet(codes, family, font)
  return {
    load: Icons.loadFont,
    Letter: ({ size, style, ...props }) => (
      <Icons
        aria-hidden
        size={size}
        style={[{ width: size, height: size }, style]}
        {...props}
      />
    ),
  }
}
