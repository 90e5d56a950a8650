import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { useAccent } from '../../../hooks/useAccent'
import { theme } from '../../../themes'
import { Box } from '../Box'
import { Chip } from '../Chip'
import { Icon, type IconName } from '../Icon'
import { Text } from '../Text'
import { styles } from './styles'

interface Props {
  /** Without one, a spinner shows. */
  icon?: IconName
  message: string
  action?: { label: string; onPress(): void }
}

/** An empty, loading or error state, in the middle of the room that it has. */
export function Notice({ icon, message, action }: Props): ReactNode {
  const accent = useAccent()
  return (
    <Box style={styles.notice}>
      {icon ? (
        <Icon
          name={icon}
          size={40}
          color={theme.subtext}
        />
      ) : (
        <ActivityIndicator
          aria-label={message}
          color={accent}
        />
      )}
      <Text
        variant='subtext'
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Chip
          filled
          label={action.label}
          onPress={action.onPress}
        />
      )}
    </Box>
  )
}
