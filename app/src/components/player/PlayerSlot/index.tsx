import type { ReactNode } from 'react'

export function PlayerSlot(_props: { matchId: string }): ReactNode {
  return null
}
