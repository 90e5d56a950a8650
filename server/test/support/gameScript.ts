// Hand-written frames for the game tracker. Radiant's heroes are 1 to 5, and Dire's 6 to 10.
import { BUILDING_KEYS, type BuildingKey } from '@lmt/core/game/buildings'
import { gameLog, type LogEntry, type LogType } from '@lmt/core/game/log'
import { ITEM_SLOTS, NO_ITEM, type Player } from '@lmt/core/model/game'
import { SIDES, type Side } from '@lmt/core/model/series'
import type {
  FramePlayer,
  FrameSide,
  GameFrame,
  Scoreboard,
} from '../../src/sources/frames'
import type { TrackedGame } from '../../src/tracker/game/advance'
import { track } from './replay'

export const slotsOf = (...items: number[]): number[] =>
  Array.from({ length: ITEM_SLOTS }, (_, slot) => items[slot] ?? NO_ITEM)

const line = (heroId: number, slot: number): FramePlayer => ({
  accountId: String(100 + heroId),
  name: `player ${heroId}`,
  slot,
  heroId,
  level: 10,
  kills: 0,
  deaths: 0,
  assists: 0,
  lastHits: 20,
  denies: 0,
  gold: 1000,
  netWorth: 5000,
  gpm: 400,
  xpm: 500,
  x: 100,
  y: 100,
  respawnSec: 0,
  ultimate: 'ready',
  ultimateCooldownSec: 0,
  items: slotsOf(),
  abilities: [],
})

export const zeroed = (player: FramePlayer): FramePlayer => ({
  ...player,
  heroId: 0,
  level: 0,
  kills: 0,
  deaths: 0,
  assists: 0,
  lastHits: 0,
  gold: 0,
  netWorth: 0,
  gpm: 0,
  xpm: 0,
  x: null,
  y: null,
  items: slotsOf(),
  abilities: [],
})

const sideOf = (side: Side): FrameSide => ({
  kills: 0,
  standing: BUILDING_KEYS.filter((key) => key.startsWith(side)),
  picks: [],
  bans: [],
  players: [0, 1, 2, 3, 4].map((slot) =>
    line(slot + (side === 'radiant' ? 1 : 6), slot),
  ),
})

export const frameOf = (scoreboard: Scoreboard | null): GameFrame => ({
  id: '77',
  leagueId: '1',
  nodeId: null,
  bestOf: 3,
  spectators: 0,
  radiant: { id: '11', name: 'North', seriesWins: 0 },
  dire: { id: '22', name: 'South', seriesWins: 0 },
  scoreboard,
})

type Edit = (script: GameScript) => void

/** Edits to `board` last, and each delivery takes a copy of it. */
export class GameScript {
  board: Scoreboard = {
    clockSec: 0,
    roshanSec: 0,
    radiant: sideOf('radiant'),
    dire: sideOf('dire'),
  }
  frames: GameFrame[] = []

  at(clockSec: number, edit?: Edit): this {
    const elapsedSec = clockSec - this.board.clockSec
    for (const player of this.lines)
      player.respawnSec = Math.max(player.respawnSec - elapsedSec, 0)
    this.board.roshanSec = Math.max(this.board.roshanSec - elapsedSec, 0)
    this.board.clockSec = clockSec
    edit?.(this)
    this.frames.push(frameOf(structuredClone(this.board)))
    return this
  }

  /** A frame every 5 s. */
  until(clockSec: number): this {
    while (this.board.clockSec < clockSec) this.at(this.board.clockSec + 5)
    return this
  }

  /** Delivers one frame whose edits do not last. */
  junk(clockSec: number, edit?: Edit): this {
    const good = structuredClone(this.board)
    this.at(clockSec, edit).board = good
    return this
  }

  /** Delivers a frame of the draft, with the lists that `board` has. */
  drafting(): this {
    return this.junk(0, ({ board }) => {
      for (const side of SIDES)
        Object.assign(board[side], {
          standing: [],
          players: board[side].players.map(zeroed),
        })
    })
  }

  get lines(): FramePlayer[] {
    return SIDES.flatMap((side) => this.board[side].players)
  }

  hero(heroId: number): FramePlayer {
    return this.lines.find((player) => player.heroId === heroId) as FramePlayer
  }

  /** 34 s is the whole timer of level 10. */
  kill(killerId: number | null, victimId: number, respawnSec = 34): this {
    if (killerId) this.hero(killerId).kills++
    this.hero(victimId).deaths++
    this.hero(victimId).respawnSec = respawnSec
    return this
  }

  raze(...keys: BuildingKey[]): this {
    for (const side of SIDES)
      this.board[side].standing = this.board[side].standing.filter(
        (key) => !keys.includes(key),
      )
    return this
  }

  get game(): TrackedGame {
    return track(this.frames)
  }

  player(heroId: number): Player {
    return this.game.detail.players.find(
      (player) => player.heroId === heroId,
    ) as Player
  }

  /** Oldest first. */
  log(type?: LogType): LogEntry[] {
    return gameLog(this.game.detail)
      .filter((entry) => !type || entry.type === type)
      .reverse()
  }
}

export const gameFrom = (clockSec: number, edit?: Edit): GameScript =>
  new GameScript().at(clockSec, edit)
