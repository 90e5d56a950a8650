import { SIDES, type Side } from '../model/series'

/** In the order of the game's own mask bits. The order is part of the stored format. */
export const TOWERS = [
  'top_t1',
  'top_t2',
  'top_t3',
  'mid_t1',
  'mid_t2',
  'mid_t3',
  'bot_t1',
  'bot_t2',
  'bot_t3',
  'top_t4',
  'bot_t4',
] as const
export const BARRACKS = [
  'top_melee',
  'top_ranged',
  'mid_melee',
  'mid_ranged',
  'bot_melee',
  'bot_ranged',
] as const

type BuildingName = (typeof TOWERS)[number] | (typeof BARRACKS)[number]
export type BuildingKey = `${Side}_${BuildingName}`

export interface Building {
  side: Side
  lane: 'top' | 'mid' | 'bot'
  rank: 't1' | 't2' | 't3' | 't4' | 'melee' | 'ranged'
  kind: 'tower' | 'barracks'
}

export const BUILDING_KEYS: BuildingKey[] = SIDES.flatMap((side) =>
  [...TOWERS, ...BARRACKS].map((name) => `${side}_${name}` as const),
)

export function buildingOf(key: BuildingKey): Building {
  const [side, lane, rank] = key.split('_') as [
    Side,
    Building['lane'],
    Building['rank'],
  ]
  return { side, lane, rank, kind: rank.startsWith('t') ? 'tower' : 'barracks' }
}
