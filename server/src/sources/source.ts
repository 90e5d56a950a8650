import type { BestOf, Side, Tier } from '@lmt/core/model/series'
import type { GameFrame } from './frames'

export interface LiveGames {
  frames: GameFrame[]
  /** Games that the reply held but that could not be read: they have not left the feed. */
  unreadableIds: string[]
}

export interface SeriesLink {
  gameId: string
  nodeId: string | null
  seriesId: string | null
}

export interface LeagueInfo {
  id: string
  name: string
  tier: Tier
  /** The annual championship, which is featured around its dates. */
  isChampionship: boolean
  startsAt: number
  endsAt: number
  lastActiveAt: number
}

export interface TeamInfo {
  id: string
  name: string
  /** These three are empty when the source does not say. */
  tag: string
  region: string
  logoSource: string
}

/** One series in a league's schedule. */
export interface ScheduleNode {
  nodeId: string
  seriesId: string | null
  stage: string
  stageHasTable: boolean
  bestOf: BestOf | null
  scheduledAt: number | null
  startedAt: number | null
  teamIds: [string | null, string | null]
  wins: [number, number]
  /** Decided games, in order. */
  games: { id: string; winnerTeamId: string | null; durationSec: number }[]
  hasStarted: boolean
  isCompleted: boolean
}

export interface Schedule {
  league: LeagueInfo
  teams: TeamInfo[]
  nodes: ScheduleNode[]
  /** Nodes that the reply held but that could not be read: they were not dropped. */
  unreadableNodeIds?: string[]
}

export interface GameResult {
  /** Null for a game that was not scored. */
  winner: Side | null
  radiantTeamId: string | null
  durationSec: number
  kills: Record<Side, number> | null
}

/**
 * Where matches come from: Valve, the demo or a script. A method rejects when its reply is
 * missing or junk, so a value is always believed. `now` is the tracker's time in ms.
 */
export interface MatchSource {
  liveGames(now: number): Promise<LiveGames>
  seriesLinks(now: number): Promise<SeriesLink[]>
  leagues(now: number): Promise<LeagueInfo[]>
  /** Leagues that the source does not know are left out. */
  schedules(leagueIds: string[], now: number): Promise<Schedule[]>
  /** Null until the result is in. */
  result(
    leagueId: string,
    gameId: string,
    now: number,
  ): Promise<GameResult | null>
  team(teamId: string): Promise<TeamInfo | null>
  /** By account id. */
  proNames(): Promise<Map<string, string>>
  /** Rejects every call under way, so that a stop does not wait for a slow reply. */
  abandonCalls?(): void
  /**
   * Past moments, oldest first, to play through before going live: games then start with a history.
   * `storedUntil` is the time of the store's last change, or 0.
   */
  backlog?(now: number, storedUntil: number): number[]
}
