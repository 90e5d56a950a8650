import type { ComponentType } from 'react'
import { View, type ViewProps } from 'react-native'

export type BoxProps = Pick<
  ViewProps,
  | 'style'
  | 'children'
  | 'testID'
  | 'accessible'
  | 'collapsable'
  | 'role'
  | 'aria-label'
  | 'aria-hidden'
  | 'aria-live'
>

/** A View that only lays out and draws, which makes it far cheaper on the web. */
export const Box: ComponentType<BoxProps> = View
