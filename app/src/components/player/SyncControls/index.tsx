import type { ReactNode } from 'react'

export function SyncControls(_props: { matchId: string }): ReactNode {
  return null
}
