import type { ReactNode } from 'react'
import { Screen } from '../../components/ui/Screen'

export function SettingsScreen(): ReactNode {
  return <Screen title='Settings' />
}
