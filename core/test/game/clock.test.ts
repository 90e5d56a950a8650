import { expect, it } from 'vitest'
import { formatClock } from '../../src/game/clock'

it.each([
  [-75, '-1:15'],
  [-5, '-0:05'],
  [3725, '62:05'],
  [0, '0:00'],
  [-0.4, '0:00'],
])('case 18: a clock of %d reads %s', (seconds, text) => {
  expect(formatClock(seconds)).toBe(text)
})
