import type { ReactNode } from 'react'
import { Box } from '../../components/ui/Box'
import { Card } from '../../components/ui/Card'
import { Text } from '../../components/ui/Text'
import { Toggle } from '../../components/ui/Toggle'
import { styles } from './styles'

interface Props {
  title: string
  hint: string
  value: boolean
  onChange(value: boolean): void
}

export function SwitchSetting({ title, hint, ...toggle }: Props): ReactNode {
  return (
    <Card style={styles.row}>
      <Box style={styles.words}>
        <Text variant='strong'>{title}</Text>
        <Text variant='subtext'>{hint}</Text>
      </Box>
      <Toggle
        label={title}
        {...toggle}
      />
    </Card>
  )
}
