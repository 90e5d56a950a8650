import { expect, test } from 'vitest'
import { buybackCooldownSec, hasBuyback } from '../../src/game/buyback'

const player = { netWorth: 13_000, gold: 1200, boughtBackAtSec: null }

test('a buyback takes 200 gold and a thirteenth of net worth', () => {
  expect([
    hasBuyback(player, 0),
    hasBuyback({ ...player, gold: 1199 }, 0),
  ]).toEqual([true, false])
})

test('the next is eight minutes away', () => {
  const spent = { ...player, boughtBackAtSec: 1000 }
  expect(buybackCooldownSec(spent, 1400)).toBe(80)
  expect([hasBuyback(spent, 1479), hasBuyback(spent, 1480)]).toEqual([
    false,
    true,
  ])
})
