import type { Cell } from '@lmt/core/maps/mapFile'
import { MAP_CELLS } from '@lmt/core/model/game'
import clamp from 'lodash/clamp'

const ROUNDS = 24
/** In cells: less than a point on any screen. */
const NEAR_ENOUGH = 0.5
const GOLDEN_ANGLE = 2.4
/** A hasted hero, with a blink on top. */
const FASTEST_CELLS_PER_SEC = 15
const BLINK_CELLS = 35
/** Past this, a straight line says nothing about the way that a hero took. */
const LONGEST_GLIDE_SEC = 20

/** Nudges markers apart until each is about `spacing` from the rest, and keeps them on the map. */
export function spreadOut(cells: Cell[], spacing: number): Cell[] {
  const inside = (value: number): number =>
    clamp(value, spacing / 2, MAP_CELLS - spacing / 2)
  // A tiny offset gives heroes on the very same cell a direction to part in.
  const spread = cells.map(({ x, y }, index) => ({
    x: inside(x) + Math.cos(index * GOLDEN_ANGLE) / 10,
    y: inside(y) + Math.sin(index * GOLDEN_ANGLE) / 10,
  }))
  const pairs = spread.flatMap((a, index) =>
    spread.slice(index + 1).map((b) => ({ a, b })),
  )
  let isCrowded = true
  for (let round = 0; round < ROUNDS && isCrowded; round++) {
    isCrowded = false
    for (const { a, b } of pairs) {
      const distance = Math.hypot(b.x - a.x, b.y - a.y)
      if (distance >= spacing - NEAR_ENOUGH) continue
      isCrowded = true
      const angle =
        distance > 0 ? Math.atan2(b.y - a.y, b.x - a.x) : round * GOLDEN_ANGLE
      const dx = (Math.cos(angle) * (spacing - distance)) / 2
      const dy = (Math.sin(angle) * (spacing - distance)) / 2
      a.x = inside(a.x - dx)
      a.y = inside(a.y - dy)
      b.x = inside(b.x + dx)
      b.y = inside(b.y + dy)
    }
  }
  return spread.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }))
}

export interface Sighting extends Cell {
  clockSec: number
}

/** Whether a hero could have walked between two sightings. If not, it teleported or the fan jumped in time. */
export function isWalk(from: Sighting, to: Sighting): boolean {
  // The clock stands at 0 while heroes walk out before the horn.
  const seconds =
    to.clockSec === 0 && from.clockSec === 0 ? 5 : to.clockSec - from.clockSec
  const reach = seconds * FASTEST_CELLS_PER_SEC + BLINK_CELLS
  return (
    seconds >= 0 &&
    seconds <= LONGEST_GLIDE_SEC &&
    Math.hypot(to.x - from.x, to.y - from.y) <= reach
  )
}

/** Follows one hero, and says of each sighting whether it walked there from the one before. */
export function createTrail(): (sighting: Sighting) => boolean {
  let last: Sighting | undefined
  let walked = true
  return (sighting) => {
    const { x, y, clockSec } = sighting
    if (last && (last.x !== x || last.y !== y || last.clockSec !== clockSec))
      walked = isWalk(last, sighting)
    last = sighting
    return walked
  }
}
