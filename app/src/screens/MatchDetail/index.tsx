import type { ReactNode } from 'react'
import { Screen } from '../../components/ui/Screen'

export function MatchDetailScreen(): ReactNode {
  return <Screen title='MatchDetail' />
}
