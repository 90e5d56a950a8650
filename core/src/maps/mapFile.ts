import type { BuildingKey } from '../game/buildings'
import type { Side } from '../model/series'

/** A place on the grid of MAP_CELLS, as players' positions are. */
export interface Cell {
  x: number
  y: number
}

type LandmarkKind =
  | 'fountain'
  | 'roshanPit'
  | 'tormentor'
  | 'twinGate'
  | 'lotusPool'
  | 'outpost'
  | 'wisdomShrine'
  | 'powerRune'

type TerrainLayer =
  | 'playable'
  | `${Side}Half`
  | `${Side}Base`
  | 'river'
  | 'lowGround'
  | 'highGround'
  | 'forests'
  | 'lanes'

/** One file in ./data, named after the map's version. */
export interface MapFile {
  /** The patches that are played on this map. */
  patches: string[]
  credit: string
  buildings: Record<BuildingKey, Cell>
  ancients: Record<Side, Cell>
  landmarks: Record<LandmarkKind, Cell[]>
  /** SVG path data, in cells. Lanes are lines to stroke; the rest are areas to fill. */
  terrain: Record<TerrainLayer, string>
}
