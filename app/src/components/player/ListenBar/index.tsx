import type { ReactNode } from 'react'

export function ListenBar(): ReactNode {
  return null
}
