import type { GameDetail } from '@lmt/core/model/game'
import type { GameHeader } from '@lmt/core/model/series'
import type { MomentClock } from '../../hooks/useMoment'
import type { TeamNames } from '../../hooks/useTeamNames'

/** What every panel of a game draws from. */
export interface GameOnShow {
  game: GameHeader
  detail: GameDetail
  clock: MomentClock
  teams: TeamNames
  /** How fast the stats are playing; 0 while they stand still. */
  speed: number
  onOpenPlayer(playerKey: string): void
}
