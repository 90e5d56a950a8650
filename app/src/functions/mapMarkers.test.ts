import fc from 'fast-check'
import { isWalk, spreadOut } from './mapMarkers'

const SPACING = 36

test('stacked heroes part far enough to be told apart, and stay on the map', () => {
  const offset = fc.record({ x: fc.nat(6), y: fc.nat(6) })
  fc.assert(
    fc.property(
      fc.nat(505),
      fc.nat(505),
      fc.array(offset, { minLength: 2, maxLength: 10, size: 'max' }),
      (x, y, offsets) => {
        const spread = spreadOut(
          offsets.map((near) => ({ x: x + near.x, y: y + near.y })),
          SPACING,
        )
        spread.forEach((a, index) => {
          expect(
            Math.min(a.x, a.y, 512 - a.x, 512 - a.y),
          ).toBeGreaterThanOrEqual(SPACING / 2)
          for (const b of spread.slice(index + 1))
            expect(Math.hypot(a.x - b.x, a.y - b.y)).toBeGreaterThan(
              SPACING * 0.6,
            )
        })
      },
    ),
    { seed: 1 },
  )
})

test('a hero with room around it is drawn where it is', () => {
  const cells = [
    { x: 100, y: 100 },
    { x: 300, y: 200 },
  ]
  expect(spreadOut(cells, SPACING)).toEqual(cells)
})

test('a walk glides; a teleport and a jump in time do not', () => {
  const from = { x: 100, y: 100, clockSec: 600 }
  expect(isWalk(from, { x: 140, y: 100, clockSec: 605 })).toBe(true)
  expect(isWalk(from, { x: 400, y: 400, clockSec: 605 })).toBe(false)
  expect(isWalk(from, { x: 110, y: 100, clockSec: 595 })).toBe(false)
  expect(isWalk(from, { x: 110, y: 100, clockSec: 900 })).toBe(false)
})
