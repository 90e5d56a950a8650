import type { ReactNode } from 'react'
import { Screen } from '../../components/ui/Screen'

export function ScheduleScreen(): ReactNode {
  return <Screen title='Schedule' />
}
