import type { ReactNode } from 'react'
import { Screen } from '../../components/ui/Screen'

export function LeagueScreen(): ReactNode {
  return <Screen title='League' />
}
