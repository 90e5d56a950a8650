import type { Cast } from '@lmt/core/model/cast'
import type { ReactNode } from 'react'

export function CastList(_props: {
  matchId: string
  casts: Cast[]
}): ReactNode {
  return null
}
