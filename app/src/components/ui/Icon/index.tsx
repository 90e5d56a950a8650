import createIconSet from '@expo/vector-icons/createIconSet'
import type { ReactNode } from 'react'
import { iconCodes, iconFont } from '../../../generated/icons'
import { theme } from '../../../themes'

/** Add one in scripts/catalogue/iconNames.ts. */
export type IconName = keyof typeof iconCodes

const MaterialIcons = createIconSet(iconCodes, 'material', iconFont)

export const loadIcons = (): Promise<void> => MaterialIcons.loadFont()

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
