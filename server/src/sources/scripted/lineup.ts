// The ten players and the draft that every scripted game starts with.
import { ITEM_SLOTS, MAP_CELLS, NO_ITEM } from '@lmt/core/model/game'
import type { Side } from '@lmt/core/model/series'
import { draftingPlayer } from '../draftingPlayer'
import type { FramePlayer } from '../frames'

export const PICKS: Record<Side, number[]> = {
  radiant: [8, 13, 2, 86, 5], // Juggernaut, Puck, Axe, Rubick, Crystal Maiden
  dire: [48, 17, 29, 7, 26], // Luna, Storm Spirit, Tidehunter, Earthshaker, Lion
}
export const BANS: Record<Side, number[]> = {
  radiant: [1, 11, 14, 25, 41, 74, 129],
  dire: [6, 9, 18, 19, 44, 106, 123],
}

const NAMES: Record<Side, string[]> = {
  radiant: ['Aster', 'Birch', 'Cedar', 'Dahlia', 'Elm'],
  dire: ['Flint', 'Garnet', 'Halite', 'Iolite', 'Jasper'],
}
const POWER_TREADS = 63

export const waitingPlayer = (side: Side, slot: number): FramePlayer =>
  draftingPlayer({
    accountId: String((side === 'radiant' ? 101 : 106) + slot),
    name: NAMES[side][slot]!,
    slot,
  })

/** Minute 10 of an even game. No two players have the same farm, so every sort has one answer. */
export function playingPlayer(side: Side, slot: number): FramePlayer {
  const farm = 10 - 2 * slot - (side === 'radiant' ? 0 : 1)
  const fromBase = (cell: number): number =>
    side === 'radiant' ? cell : MAP_CELLS - cell
  return {
    ...waitingPlayer(side, slot),
    heroId: PICKS[side][slot]!,
    level: 8 - slot,
    lastHits: 7 * farm,
    denies: farm,
    gold: 100 + 50 * farm,
    netWorth: 1500 + 350 * farm,
    gpm: 160 + 35 * farm,
    xpm: 170 + 33 * farm,
    x: fromBase(90 + 60 * slot),
    y: fromBase(240 + 45 * slot),
    ultimate: slot < 3 ? 'ready' : 'unlearned',
    items: [POWER_TREADS, ...Array<number>(ITEM_SLOTS - 1).fill(NO_ITEM)],
  }
}
