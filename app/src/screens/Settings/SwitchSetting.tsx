import type { ReactNode } from 'react'
import { View } from 'react-native'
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
      <View style={styles.words}>
        <Text variant='strong'>{title}</Text>
        <Text variant='subtext'>{hint}</Text>
      </View>
      <Toggle
        label={title}
        {...toggle}
      />
    </Card>
  )
}
