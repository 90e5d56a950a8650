import type { ReactNode } from 'react'
import { Screen } from '../../components/ui/Screen'

export function FeaturedEventScreen(): ReactNode {
  return <Screen title='FeaturedEvent' />
}
