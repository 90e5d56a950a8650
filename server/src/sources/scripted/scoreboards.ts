import { BUILDING_KEYS, buildingOf } from '@lmt/core/game/buildings'
import { captainsModeTurns, TEAM_SIZE } from '@lmt/core/game/draft'
import type { Side } from '@lmt/core/model/series'
import times from 'lodash/times'
import type { FrameSide, Scoreboard } from '../frames'
import { BANS, PICKS, playingPlayer, waitingPlayer } from './lineup'

export type BanCount = 0 | 10 | 12 | 14

const board = (
  sideOf: (side: Side) => FrameSide,
  clockSec = 0,
): Scoreboard => ({
  clockSec,
  roshanSec: 0,
  radiant: sideOf('radiant'),
  dire: sideOf('dire'),
})

/** A Captains Mode draft that Radiant opened, after so many of its 24 steps. */
export function draftingBoard(steps: number): Scoreboard {
  const turns = captainsModeTurns('radiant').slice(0, steps)
  return board((side) => {
    const made = (isPick: boolean): number =>
      turns.filter((turn) => turn.side === side && turn.isPick === isPick)
        .length
    return {
      kills: 0,
      standing: [],
      picks: PICKS[side].slice(0, made(true)),
      bans: BANS[side].slice(0, made(false)),
      players: times(TEAM_SIZE, (slot) => waitingPlayer(side, slot)),
    }
  })
}

export function runningBoard(clockSec: number, bans: BanCount): Scoreboard {
  return board(
    (side) => ({
      kills: 0,
      standing: BUILDING_KEYS.filter((key) => buildingOf(key).side === side),
      picks: [...PICKS[side]],
      bans: BANS[side].slice(0, bans / 2),
      players: times(TEAM_SIZE, (slot) => playingPlayer(side, slot)),
    }),
    clockSec,
  )
}
