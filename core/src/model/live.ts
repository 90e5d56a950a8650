import type { League, Series } from './series'

export interface LiveMatch {
  series: Series
  viewers: number
}

/** Everything on the Live tab. */
export interface LiveList {
  matches: LiveMatch[]
  featured: League | null
  isDemo: boolean
}
