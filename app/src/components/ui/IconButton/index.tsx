import type { ReactNode } from 'react'
import { Icon, type IconName } from '../Icon'
import { Touchable, type TouchableProps } from '../Touchable'
import { styles } from './styles'

interface Props extends TouchableProps {
  icon: IconName
  label: string
  color?: string
}

export function IconButton({
  icon,
  label,
  color,
  style,
  ...props
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...props}
    >
      <Icon
        name={icon}
        color={color}
      />
    </Touchable>
  )
}
