import type { ReactNode } from 'react'

export function PlayerHost(): ReactNode {
  return null
}
