import type { ReactNode } from 'react'
import { Screen } from '../../components/ui/Screen'

export function AboutScreen(): ReactNode {
  return <Screen title='About' />
}
