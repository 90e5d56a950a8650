import type { ReactNode } from 'react'
import { Screen } from '../../components/ui/Screen'

export function SearchScreen(): ReactNode {
  return <Screen title='Search' />
}
