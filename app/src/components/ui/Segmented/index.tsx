import type { ReactNode } from 'react'
import { useAccent } from '../../../hooks/useAccent'
import { theme } from '../../../themes'
import { Box } from '../Box'
import { Text } from '../Text'
import { Touchable } from '../Touchable'
import { styles } from './styles'

interface Props<T> {
  options: { value: T; label: string }[]
  value: T
  onChange(value: T): void
}

export function Segmented<T>({
  options,
  value,
  onChange,
}: Props<T>): ReactNode {
  const accent = useAccent()
  return (
    <Box
      role='radiogroup'
      style={styles.track}
    >
      {options.map((option) => {
        const isChosen = option.value === value
        return (
          <Touchable
            key={option.label}
            role='radio'
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && { backgroundColor: accent }]}
          >
            <Text
              bold
              color={isChosen ? theme.onColor : theme.figure}
              numberOfLines={1}
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </Box>
  )
}
