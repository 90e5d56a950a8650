import type { ReactNode } from 'react'
import { iconCodes, iconFont } from '../../../generated/icons'
import { theme } from '../../../themes'
import { iconSet } from './iconSet'

/** Add one in scripts/catalogue/iconNames.ts. */
export type IconName = keyof typeof iconCodes

const { Letter, load } = iconSet('material', iconCodes, iconFont)

export const loadIcons = load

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
    <Letter
      name={name}
      size={size}
      color={color}
    />
  )
}
