// One delivery of a live game, in our own terms. Sources make frames; the tracker reads them.
import type { BuildingKey } from '@lmt/core/game/buildings'
import type { Player } from '@lmt/core/model/game'
import type { BestOf, Side } from '@lmt/core/model/series'

export interface FramePlayer extends Omit<
  Player,
  | 'side'
  | 'boughtBackAtSec'
  | 'purchases'
  | 'skills'
  | 'kdaMarks'
  | 'netWorthByMinute'
> {
  /** As the source lists them, with innate, granted and stolen ones. */
  abilities: { abilityId: number; level: number }[]
}

export interface FrameSide {
  kills: number
  /** Empty in the draft, before any building exists. */
  standing: BuildingKey[]
  picks: number[]
  bans: number[]
  players: FramePlayer[]
}

export interface Scoreboard extends Record<Side, FrameSide> {
  /** With its fraction; 0 until the horn. */
  clockSec: number
  roshanSec: number
}

export interface FrameTeam {
  id: string
  name: string
  /** As the lobby's host has it. */
  seriesWins: number
}

export interface GameFrame extends Record<Side, FrameTeam> {
  id: string
  leagueId: string
  nodeId: string | null
  bestOf: BestOf
  spectators: number
  /** Null while the lobby is loading. */
  scoreboard: Scoreboard | null
}
