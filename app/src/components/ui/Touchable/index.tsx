import type { ReactNode } from 'react'
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { styles } from './styles'

export interface TouchableProps extends Pick<
  PressableProps,
  | 'hitSlop'
  | 'testID'
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-selected'
  | 'aria-expanded'
  | 'accessibilityHint'
> {
  style?: StyleProp<ViewStyle>
  disabled?: boolean
  onPress?(press: { nativeEvent: { pageY: number } }): void
  children?: ReactNode
}

/** Anything that can be tapped: a button to screen readers, and it shows the press. */
export function Touchable({ style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role='button'
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  )
}
