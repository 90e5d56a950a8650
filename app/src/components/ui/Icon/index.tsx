import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import type { ComponentProps, ReactNode } from 'react'
import { theme } from '../../../themes'

export type IconName = ComponentProps<typeof MaterialIcons>['name']

interface Props {
  name: IconName
  size?: number
  color?: string
}

export function Icon({
  name,
  size = 24,
  color = theme.text,
}: Props): ReactNode {
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
    />
  )
}
