import { BUILDING_KEYS, buildingOf } from '@lmt/core/game/buildings'
import type { Side } from '@lmt/core/model/series'
import times from 'lodash/times'
import type { FrameSide, Scoreboard } from '../frames'
import { BANS, PICKS, playingPlayer, waitingPlayer } from './lineup'

const ORDER =
  'b1 b1 b2 b2 b1 b2 b2 P1 P2 b1 b1 b2 P2 P1 P1 P2 P2 P1 b1 b2 b1 b2 P1 P2'.split(
    ' ',
  )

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
  return board((side) => {
    const team = side === 'radiant' ? 1 : 2
    const made = (kind: string): number =>
      ORDER.slice(0, steps).filter((step) => step === kind + team).length
    return {
      kills: 0,
      standing: [],
      picks: PICKS[side].slice(0, made('P')),
      bans: BANS[side].slice(0, made('b')),
      players: times(5, (slot) => waitingPlayer(side, slot)),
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
      players: times(5, (slot) => playingPlayer(side, slot)),
    }),
    clockSec,
  )
}
