import clamp from 'lodash/clamp'
import { MAP_CELLS } from '../model/game'
import type { Cell } from './mapFile'

/** World units from the centre of the map to its edge. */
const WORLD_REACH = 9472

const toCell = (units: number): number =>
  clamp(
    Math.round(((units + WORLD_REACH) / (2 * WORLD_REACH)) * MAP_CELLS),
    0,
    MAP_CELLS,
  )

/** The world's y runs north, and the grid's south. */
export const worldToCell = (x: number, y: number): Cell => ({
  x: toCell(x),
  y: toCell(-y),
})
