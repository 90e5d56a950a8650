import type { BuildingKey } from '../game/buildings'
import type { Side } from './series'

export const ULTIMATE_STATES = [
  'unlearned',
  'cooldown',
  'noMana',
  'ready',
] as const
export const KDA_KINDS = ['kill', 'death', 'assist'] as const
export const EVENT_TYPES = [
  'kill',
  'teamfight',
  'buyback',
  'building',
  'roshan',
] as const

/** Positions are whole cells of a square grid, 0 at the north-west corner. */
export const MAP_CELLS = 512
export const ITEM_SLOTS = 6
export const NO_HERO = 0
export const NO_ITEM = 0

export type UltimateState = (typeof ULTIMATE_STATES)[number]

export interface DraftStep {
  heroId: number
  side: Side
  isPick: boolean
  /** Counts picks and bans together, from 0. Null when it was not seen. */
  order: number | null
}

export interface Purchase {
  itemId: number
  /** Null when the player already had it at first sight. */
  atSec: number | null
}

export interface SkillPoint {
  abilityId: number
  /** The hero level that it was spent at. Null when that was not seen. */
  level: number | null
}

export interface KdaMark {
  kind: (typeof KDA_KINDS)[number]
  atSec: number
}

export interface Player {
  accountId: string
  name: string
  side: Side
  /** 0 to 4, within the side. */
  slot: number
  heroId: number
  level: number
  kills: number
  deaths: number
  assists: number
  lastHits: number
  denies: number
  gold: number
  netWorth: number
  gpm: number
  xpm: number
  /** Both null until the hero is on the map. */
  x: number | null
  y: number | null
  /** 0 while alive. */
  respawnSec: number
  ultimate: UltimateState
  ultimateCooldownSec: number
  boughtBackAtSec: number | null
  /** The item id in each of the ITEM_SLOTS. */
  items: number[]
  /** Oldest first. */
  purchases: Purchase[]
  skills: SkillPoint[]
  kdaMarks: KdaMark[]
  netWorthByMinute: { minute: number; netWorth: number }[]
}

export interface Fight {
  endSec: number
  victimHeroIds: number[]
  /** The change in Radiant's net worth lead. */
  goldSwing: number
}

export interface GameEvent {
  type: (typeof EVENT_TYPES)[number]
  atSec: number
  /** The side that acted or gained: the killer's, the buyer's, the one that razed the building. */
  side: Side | null
  heroId: number | null
  victimHeroId: number | null
  buildingKey: BuildingKey | null
  fight: Fight | null
  /** Set when the feed was out: the event fell somewhere between this and `atSec`. */
  earliestSec: number | null
}

export const BLANK_EVENT: Omit<GameEvent, 'type' | 'atSec'> = {
  side: null,
  heroId: null,
  victimHeroId: null,
  buildingKey: null,
  fight: null,
  earliestSec: null,
}

export interface GraphPoint {
  minute: number
  netWorthDiff: number
  xpDiff: number
}

/** Everything about one game beyond its header. */
export interface GameDetail {
  id: string
  mapVersion: string
  /** In draft order where that is known. */
  draft: DraftStep[]
  /** The side that opened a Captains Mode draft, where that is known. */
  firstToDraft: Side | null
  /** How many steps, from the first, were seen in their order. Any later order is worked out from the mode. */
  draftStepsSeen: number
  /** Radiant first, then by slot. */
  players: Player[]
  fallenBuildings: BuildingKey[]
  /** Seconds until Roshan is back; 0 while he is up. */
  roshanSec: number
  /** Append-only, so an index is an identity. Purchases are kept with their players. */
  events: GameEvent[]
  /** Radiant's net worth lead before the latest run of deaths, in case it grows into a team fight. */
  leadBeforeDeaths: number
  /** The whole minutes that were seen. A missing minute is a gap in the data. */
  graph: GraphPoint[]
}
