import type { ReactNode } from 'react'
import { Screen } from '../../components/ui/Screen'

export function FollowingScreen(): ReactNode {
  return <Screen title='Following' />
}
