import { expect, test } from 'vitest'
import { mapFiles } from '../src/catalogue/generated/maps'
import { patchDates } from '../src/catalogue/generated/patches'
import { worldToCell } from '../src/maps/cells'
import { mapOf, mapVersionAt } from '../src/maps/maps'
import { SIDES } from '../src/model/series'

const assigned = Object.values(mapFiles).flatMap(({ patches }) => patches)

test("the catalogue's newest patch has a map: add it to `patches` in a file of core/src/maps/data", () => {
  const [newest] = Object.entries(patchDates).reduce((a, b) =>
    b[1] > a[1] ? b : a,
  )
  expect(assigned).toContain(newest)
})

test('each assigned patch is a known one, with one map', () => {
  expect(assigned).toEqual(
    [...new Set(assigned)].filter((patch) => patch in patchDates),
  )
})

test('a game gets the map of its date', () => {
  const release = patchDates['7.42']!
  expect([0, release - 1, release].map(mapVersionAt)).toEqual([
    '7.41',
    '7.41',
    '7.42',
  ])
})

test('an unknown version is drawn on the newest map', () => {
  expect(mapOf('9.99').version).toBe(mapVersionAt(Number.MAX_SAFE_INTEGER))
})

test.each(Object.keys(mapFiles))(
  'case 13: on %s, tier 1 is farther from its base than tier 3',
  (version) => {
    const { buildings, ancients } = mapOf(version)
    for (const side of SIDES)
      for (const lane of ['top', 'mid', 'bot'] as const) {
        const distances = (['t1', 't2', 't3', 'melee'] as const).map((rank) => {
          const { x, y } = buildings[`${side}_${lane}_${rank}`]
          return Math.hypot(x - ancients[side].x, y - ancients[side].y)
        })
        expect(distances).toEqual([...distances].sort((a, b) => b - a))
      }
  },
)

test('north is up, and nothing leaves the grid', () => {
  expect(worldToCell(-5920, -5352)).toEqual(mapOf('7.42').ancients.radiant)
  expect(worldToCell(1e6, 1e6)).toEqual({ x: 512, y: 0 })
})
