import type { BestOf, MatchStatus, Side } from '@lmt/core/model/series'
import type { FrameTeam, GameFrame } from '../frames'
import type { LeagueInfo, ScheduleNode, TeamInfo } from '../source'
import { ScriptedGame, type PlayOptions } from './game'

const FINISHED_GAME_SEC = 2400

export interface MatchPlan {
  league: LeagueInfo
  /** Null shows as TBD. */
  teams: [TeamInfo | null, TeamInfo | null]
  bestOf: BestOf
  scheduledAt: number
  stage: string
  stageHasTable: boolean
  spectators: number
}

/** One series in a scripted league's schedule. The first team is Radiant unless a game says otherwise. */
export class ScriptedMatch {
  readonly games: ScriptedGame[] = []
  private status: MatchStatus = 'scheduled'
  private startedAt: number | null = null

  constructor(
    readonly nodeId: string,
    readonly plan: MatchPlan,
    private readonly nextGameId: () => string,
  ) {}

  /** Through the schedule, as Valve would say it: a cancelled match is dropped from it. */
  setStatus(status: MatchStatus): this {
    this.status = status
    if (status === 'live' || status === 'finished')
      this.startedAt ??= Math.min(Date.now(), this.plan.scheduledAt)
    return this
  }

  /** Adds decided games that never show in the live feed, so they have no stats. */
  addWins(winsA: number, winsB: number): this {
    const wins = (side: Side, count: number): Side[] =>
      Array<Side>(count).fill(side)
    const [a, b] = [wins('radiant', winsA), wins('dire', winsB)]
    // The loser's games come first, so that the series is not decided early.
    for (const winner of winsA > winsB ? [...b, ...a] : [...a, ...b])
      this.addGame().play({ clockSec: FINISHED_GAME_SEC }).end(winner)
    return this
  }

  /** Makes the match live, with its next game in the draft. */
  startDraft({
    steps = 0,
    radiant,
  }: { steps?: number; radiant?: TeamInfo } = {}): ScriptedGame {
    return this.setStatus('live').addGame(radiant).setDraft(steps)
  }

  /** Makes the match live, with its next game under way. */
  startGame({
    radiant,
    ...options
  }: PlayOptions & { radiant?: TeamInfo } = {}): ScriptedGame {
    return this.startDraft({ radiant }).play(options)
  }

  /** For the source: a frame of each game in the feed. */
  deliver(): GameFrame[] {
    const { league, bestOf, spectators } = this.plan
    const inLobby = ({ id, name }: TeamInfo): FrameTeam => ({
      id,
      name,
      seriesWins: this.winsOf(id),
    })
    return this.games
      .filter((game) => game.winner === undefined)
      .map((game) => ({
        id: game.id,
        leagueId: league.id,
        nodeId: this.nodeId,
        bestOf,
        spectators,
        radiant: inLobby(game.teams.radiant),
        dire: inLobby(game.teams.dire),
        scoreboard: game.deliver(),
      }))
  }

  /** For the source: null once cancelled. */
  node(): ScheduleNode | null {
    if (this.status === 'cancelled') return null
    const { teams, bestOf, scheduledAt, stage, stageHasTable } = this.plan
    const [idA, idB] = [teams[0]?.id ?? null, teams[1]?.id ?? null]
    return {
      nodeId: this.nodeId,
      seriesId: null,
      stage,
      stageHasTable,
      bestOf,
      scheduledAt,
      startedAt: this.startedAt,
      teamIds: [idA, idB],
      wins: [this.winsOf(idA), this.winsOf(idB)],
      games: this.decidedGames(),
      hasStarted: this.status !== 'scheduled',
      isCompleted: this.status === 'finished',
    }
  }

  private addGame(radiant?: TeamInfo): ScriptedGame {
    const [a, b] = this.plan.teams
    if (!a || !b) throw new Error('A match with a TBD team cannot have games')
    const sides =
      radiant?.id === b.id ? { radiant: b, dire: a } : { radiant: a, dire: b }
    const game = new ScriptedGame(this.nextGameId(), sides)
    this.games.push(game)
    return game
  }

  private decidedGames(): ScheduleNode['games'] {
    return this.games.flatMap((game) => {
      const result = game.result()
      if (!result?.winner) return []
      const winnerTeamId = game.teams[result.winner].id
      return { id: game.id, winnerTeamId, durationSec: result.durationSec }
    })
  }

  private winsOf(teamId: string | null): number {
    return this.decidedGames().filter((game) => game.winnerTeamId === teamId)
      .length
  }
}
