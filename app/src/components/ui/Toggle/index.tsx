import type { ReactNode } from 'react'
import { Pressable, Switch } from 'react-native'
import { useAccent } from '../../../hooks/useAccent'
import { theme } from '../../../themes'
import { styles } from './styles'

interface Props {
  label: string
  value: boolean
  onChange(value: boolean): void
}

/** The platform's switch, inside a thumb-sized target. */
export function Toggle({ label, value, onChange }: Props): ReactNode {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: theme.line, true: useAccent() }}
        thumbColor={theme.text}
        // The web has its own name for the thumb's colour when on.
        {...{ activeThumbColor: theme.text }}
      />
    </Pressable>
  )
}
