import type { ReactNode } from 'react'
import { useAccent } from '../../../hooks/useAccent'
import { theme } from '../../../themes'
import { Box } from '../Box'
import { Icon, type IconName } from '../Icon'
import { Text } from '../Text'
import { Touchable, type TouchableProps } from '../Touchable'
import { styles } from './styles'

interface Props extends TouchableProps {
  label: string
  icon?: IconName
  /** Filled with the accent, or with `color`: the chosen option, or the main action. */
  filled?: boolean
  color?: string
}

/** The app's button: a pill inside a thumb-sized target. */
export function Chip({
  label,
  icon,
  filled = false,
  color,
  style,
  ...props
}: Props): ReactNode {
  const accent = useAccent()
  const ink = filled ? theme.onColor : theme.figure
  return (
    <Touchable
      style={[styles.target, style]}
      {...props}
    >
      <Box
        style={[styles.pill, filled && { backgroundColor: color ?? accent }]}
      >
        {icon && (
          <Icon
            name={icon}
            size={16}
            color={ink}
          />
        )}
        <Text
          bold
          color={ink}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </Box>
    </Touchable>
  )
}
