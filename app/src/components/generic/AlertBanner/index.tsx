import type { ReactNode } from 'react'

export function AlertBanner(): ReactNode {
  return null
}
