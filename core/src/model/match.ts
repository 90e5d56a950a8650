import type { GameDetail } from './game'
import type { Series } from './series'

/** A match at one moment: the fold of its revisions up to `seq`. */
export interface MatchState {
  /** From 1; the empty state is 0. */
  seq: number
  /** The server's time in ms. It rises with every revision. */
  time: number
  series: Series
  /** The latest game that had stats by then. */
  game: GameDetail | null
}
