import type { Side } from '@lmt/core/model/series'

/** What really happened in a recorded game, from its parsed replay. */
export interface Truth {
  gameId: string
  winner: Side
  durationSec: number
  draft: { order: number; heroId: number; side: Side; isPick: boolean }[]
  players: {
    accountId: string
    name: string
    heroId: number
    side: Side
    kills: number
    deaths: number
    assists: number
    lastHits: number
    denies: number
    netWorth: number
    skillOrder: number[]
  }[]
  kills: { atSec: number; heroId?: number | null; victimHeroId: number }[]
  buybacks: { atSec: number; heroId: number }[]
  buildings: { atSec: number; buildingKey: string }[]
  roshans: { atSec: number; side: Side }[]
  teamfights: { startSec: number; endSec: number; deaths: number }[]
  purchases: {
    atSec: number
    heroId: number
    itemId: number
    cost: number
    visible: boolean
  }[]
  xpDiffByMinute: number[]
}
