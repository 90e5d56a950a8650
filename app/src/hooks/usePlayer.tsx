import type { ReactNode } from 'react'

export function PlayerProvider({
  children,
}: {
  children: ReactNode
}): ReactNode {
  return children
}

export function usePlayerLayout(
  _matchId: string,
): 'none' | 'expanded' | 'docked' {
  return 'none'
}

export function useCastDelay(_matchId: string): {
  delayMs: number
  frozenAt: number | null
} {
  return { delayMs: 0, frozenAt: null }
}
