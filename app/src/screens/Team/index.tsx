import type { ReactNode } from 'react'
import { Screen } from '../../components/ui/Screen'

export function TeamScreen(): ReactNode {
  return <Screen title='Team' />
}
