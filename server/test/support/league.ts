// One league played through the pure tracker, on a clock that the test moves.
import type { BestOf, Side } from '@lmt/core/model/series'
import { DAY_MS } from '@lmt/core/time'
import {
  asSaved,
  changesBetween,
  emptyTracker,
  resumed,
} from '../../src/ingest/changes'
import type { Step } from '../../src/ingest/ledger'
import type { GameFrame } from '../../src/sources/frames'
import {
  draftingBoard,
  runningBoard,
} from '../../src/sources/scripted/scoreboards'
import type {
  GameResult,
  LeagueInfo,
  Schedule,
  ScheduleNode,
} from '../../src/sources/source'
import {
  trackLive,
  trackResults,
  trackSchedule,
} from '../../src/tracker/series/tracker'
import { MemoryStore } from './memoryStore'

export const [A, B, C] = ['11', '22', '33']
export const START = Date.UTC(2026, 7, 13, 12)
const POLL_MS = 5000

export const LEAGUE: LeagueInfo = {
  id: '7',
  name: 'Harbor League',
  tier: 'professional',
  isChampionship: false,
  startsAt: START - 30 * DAY_MS,
  endsAt: START + 30 * DAY_MS,
  lastActiveAt: START,
}

/** A game in the feed. `wins` is Radiant's then Dire's; a clock of 0 is the draft. */
export const frame = (
  id: number,
  {
    teams = [A, B],
    wins = [0, 0],
    clock = 0,
    bestOf = 3 as BestOf,
    nodeId = null as string | null,
  } = {},
): GameFrame => ({
  id: String(id),
  leagueId: LEAGUE.id,
  nodeId,
  bestOf,
  spectators: 0,
  radiant: { id: teams[0]!, name: `Squad ${teams[0]}`, seriesWins: wins[0]! },
  dire: { id: teams[1]!, name: `Squad ${teams[1]}`, seriesWins: wins[1]! },
  scoreboard: clock > 0 ? runningBoard(clock, 14) : draftingBoard(0),
})

export const node = (fields: Partial<ScheduleNode> = {}): ScheduleNode => ({
  nodeId: '1',
  seriesId: null,
  stage: 'Group A',
  stageHasTable: true,
  bestOf: 3,
  scheduledAt: START,
  startedAt: null,
  teamIds: [A, B],
  wins: [0, 0],
  games: [],
  hasStarted: false,
  isCompleted: false,
  ...fields,
})

/** A node under way, with the winner of each game by its id. */
export function playedNode(
  winners: Record<number, string>,
  fields: Partial<ScheduleNode> = {},
) {
  const games = Object.entries(winners).map(([id, winnerTeamId]) => ({
    id,
    winnerTeamId,
    durationSec: 2400,
  }))
  const { teamIds, scheduledAt } = node(fields)
  const winsOf = (id: string | null) =>
    games.filter((game) => game.winnerTeamId === id).length
  return node({
    hasStarted: true,
    startedAt: scheduledAt,
    games,
    wins: [winsOf(teamIds[0]), winsOf(teamIds[1])],
    ...fields,
  })
}

export class League {
  now = START
  tracker = emptyTracker(undefined)
  readonly store = new MemoryStore()
  onFault: (error: Error) => void = (error) => {
    throw error
  }

  /** The only match there is. */
  get match() {
    const [series, ...others] = this.store.series
    if (!series || others.length > 0)
      throw new Error(`There are ${this.store.series.length} matches`)
    return series
  }

  /** Each match as "live 1-0". */
  get summary() {
    return this.store.series.map(
      ({ status, scoreA, scoreB }) => `${status} ${scoreA}-${scoreB}`,
    )
  }

  /** The only match's games as "number:id". */
  get numbers() {
    return this.match.games.map(({ number, id }) => `${number}:${id}`)
  }

  apply(step: Step) {
    const next = step(this.tracker, {
      now: this.now,
      pollMs: POLL_MS,
      onFault: this.onFault,
    })
    this.store.write(changesBetween(this.tracker, next))
    this.tracker = asSaved(next, this.now)
    return this
  }

  poll(...frames: GameFrame[]) {
    return this.reply(frames, [])
  }

  reply(frames: GameFrame[], unreadableIds: string[]) {
    this.now += POLL_MS
    return this.apply((tracker, tick) =>
      trackLive(tracker, { frames, unreadableIds }, tick),
    )
  }

  /** Good replies for so long, all with these frames. */
  pollFor(ms: number, ...frames: GameFrame[]) {
    for (let polls = ms / POLL_MS; polls > 0; polls--) this.poll(...frames)
    return this
  }

  /** Time passes with no reply at all. */
  outage(ms: number) {
    this.now += ms
    return this
  }

  schedule(nodes: ScheduleNode[], fields: Partial<Schedule> = {}) {
    const schedule = { league: LEAGUE, teams: [], nodes, ...fields }
    return this.apply((tracker, tick) =>
      trackSchedule(tracker, schedule, this.store.nodeKeys(LEAGUE.id), tick),
    )
  }

  result(
    gameId: number,
    winner: Side | null,
    fields: Partial<GameResult> = {},
  ) {
    const result = {
      winner,
      radiantTeamId: null,
      durationSec: 2400,
      kills: null,
      ...fields,
    }
    return this.apply((tracker, tick) =>
      trackResults(tracker, new Map([[String(gameId), result]]), tick),
    )
  }

  /** A whole game: its draft, its 40th minute, and its leaving the feed. With a winner, its result. */
  play(id: number, winner?: Side, options: Parameters<typeof frame>[1] = {}) {
    this.poll(frame(id, options))
      .poll(frame(id, { ...options, clock: 2400 }))
      .poll()
      .poll()
    return winner ? this.result(id, winner) : this
  }

  async restart() {
    this.tracker = await resumed(emptyTracker(undefined), this.store, this.now)
    return this
  }
}
