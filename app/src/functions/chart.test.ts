import { axisLimit, gapsBetween, unbrokenRuns } from './chart'

const pointsAt = (minutes) =>
  minutes.map((minute) => ({ minute, value: 0, atSec: minute * 60 }))

test('missing minutes are gaps, and so is the time before the game was seen', () => {
  const runs = unbrokenRuns(pointsAt([3, 4, 8, 9]))
  expect(runs.map((run) => run.length)).toEqual([2, 2])
  expect(gapsBetween(runs)).toEqual([
    { fromSec: 0, toSec: 180 },
    { fromSec: 240, toSec: 480 },
  ])
  expect(gapsBetween(unbrokenRuns(pointsAt([0, 1, 2])))).toEqual([])
})

test.each([
  [0, 1000],
  [4500, 5000],
  [-10_001, 15_000],
  [95_000, 100_000],
])('an axis that holds %d ends at %d', (value, limit) => {
  expect(axisLimit([{ minute: 1, value, atSec: 60 }])).toBe(limit)
})
