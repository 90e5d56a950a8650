import { buildingOf, type BuildingKey } from '@lmt/core/game/buildings'
import { otherSide } from '@lmt/core/game/sides'
import { SIDES, type Side } from '@lmt/core/model/series'
import sumBy from 'lodash/sumBy'
import type { FramePlayer, Scoreboard } from '../frames'
import type { GameResult, TeamInfo } from '../source'
import { draftingBoard, runningBoard, type BanCount } from './scoreboards'

/**
 * A running clock gains a second with each delivery, however short the poll period.
 * A held one keeps figures still for a test to read, and soon shows as Paused.
 */
export type ClockMode = 'running' | 'held'

export interface PlayOptions {
  /** Default 600. */
  clockSec?: number
  /** Default running. */
  clock?: ClockMode
  /** Default 14. */
  bans?: BanCount
}

/** One game of a scripted match. Setters chain, and show with the next delivery. */
export class ScriptedGame {
  private board = draftingBoard(0)
  private clock: ClockMode = 'held'
  /** Undefined while the game is in the feed; null if it left without a result. */
  winner: Side | null | undefined

  constructor(
    readonly id: string,
    readonly teams: Record<Side, TeamInfo>,
  ) {}

  /** Puts the game in the draft, with so many of the 24 steps made. Radiant acts first. */
  setDraft(steps: number): this {
    this.board = draftingBoard(steps)
    this.clock = 'held'
    return this
  }

  /** Ends the draft: ten heroes are on the map and every building stands. */
  play({
    clockSec = 600,
    clock = 'running',
    bans = 14,
  }: PlayOptions = {}): this {
    this.board = runningBoard(clockSec, bans)
    this.clock = clock
    return this
  }

  /** The tracker ignores a clock that goes back, as it does Valve's. */
  setClock(clockSec: number, clock = this.clock): this {
    this.board.clockSec = clockSec
    this.clock = clock
    return this
  }

  holdClock(): this {
    return this.setClock(this.board.clockSec, 'held')
  }

  runClock(): this {
    return this.setClock(this.board.clockSec, 'running')
  }

  /** Sets each side's total exactly; its players keep their shares. */
  setNetWorth(totals: Record<Side, number>): this {
    for (const side of SIDES) {
      const { players } = this.board[side]
      const scale = totals[side] / (sumBy(players, 'netWorth') || 1)
      for (const player of players)
        player.netWorth = Math.floor(player.netWorth * scale)
      players[0]!.netWorth += totals[side] - sumBy(players, 'netWorth')
    }
    return this
  }

  /** Sets the kill score, and deals the kills and the deaths round the players. */
  setKills(totals: Record<Side, number>): this {
    for (const side of SIDES) {
      const share = (slot: number): number =>
        Math.floor((totals[side] + 4 - slot) / 5)
      this.board[side].kills = totals[side]
      for (const player of this.board[side].players)
        player.kills = share(player.slot)
      for (const player of this.board[otherSide(side)].players)
        player.deaths = share(4 - player.slot)
    }
    return this
  }

  setPlayer(side: Side, slot: number, fields: Partial<FramePlayer>): this {
    const player = this.board[side].players[slot]
    if (!player) throw new RangeError(`No player in slot ${slot}: use 0 to 4`)
    Object.assign(player, fields)
    return this
  }

  setBuilding(key: BuildingKey, { alive }: { alive: boolean }): this {
    const owner = this.board[buildingOf(key).side]
    owner.standing = owner.standing.filter((other) => other !== key)
    if (alive) owner.standing.push(key)
    return this
  }

  /** Seconds until Roshan is back; 0 while he is up. */
  setRoshan(roshanSec: number): this {
    this.board.roshanSec = roshanSec
    return this
  }

  /** Takes the game out of the feed. With null, no result ever comes. */
  end(winner: Side | null): void {
    this.winner = winner
  }

  /** For the source: the scoreboard of the next frame. */
  deliver(): Scoreboard {
    const delivered = structuredClone(this.board)
    if (this.clock === 'running') this.board.clockSec += 1
    return delivered
  }

  /** For the source: null until the game is won. */
  result(): GameResult | null {
    if (!this.winner) return null
    const { clockSec, radiant, dire } = this.board
    return {
      winner: this.winner,
      radiantTeamId: this.teams.radiant.id,
      durationSec: Math.floor(clockSec),
      kills: { radiant: radiant.kills, dire: dire.kills },
    }
  }
}
