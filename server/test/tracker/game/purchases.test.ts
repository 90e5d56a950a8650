import { itemSlots } from '@lmt/core/game/inventory'
import { expect, test } from 'vitest'
import { gameFrom, slotsOf } from '../../support/gameScript'

const [
  BLINK,
  HAMMER,
  OGRE_AXE,
  TANGO,
  CHEESE,
  BKB,
  RAPIER,
  ECHO_SABRE,
  BROADSWORD,
  VOID_STONE,
  BRACER,
] = [1, 8, 21, 44, 33, 116, 133, 252, 3, 57, 73]

/** Hero 1's slots in frames 5 s apart, the first at 600. */
function holding(...frames: number[][]) {
  const script = gameFrom(
    600,
    (s) => (s.hero(1).items = slotsOf(...frames[0]!)),
  )
  frames
    .slice(1)
    .forEach((items, index) =>
      script.at(605 + 5 * index, (s) => (s.hero(1).items = slotsOf(...items))),
    )
  return script
}
const bought = (...frames: number[][]) =>
  holding(...frames)
    .player(1)
    .purchases.map(({ itemId, atSec }) => [itemId, atSec])

test('reordered slots and a return from the backpack are no purchase', () => {
  expect(bought([], [BLINK, BKB], [BKB, BLINK], [BKB], [BKB, BLINK])).toEqual([
    [BKB, 605],
    [BLINK, 605],
  ])
})

test('a second copy is a purchase', () => {
  expect(bought([], [BRACER], [BRACER, BRACER])).toEqual([
    [BRACER, 605],
    [BRACER, 610],
  ])
})

test('a part is bought again once the first has been combined', () => {
  const script = holding(
    [],
    [OGRE_AXE],
    [OGRE_AXE, HAMMER],
    [BKB],
    [BKB, OGRE_AXE],
  )
  expect(itemSlots(script.player(1))).toEqual([
    { itemId: BKB, atSec: 615 },
    { itemId: OGRE_AXE, atSec: 620 },
    null,
    null,
    null,
    null,
  ])
  expect(script.log()).toMatchObject([
    { type: 'purchase', itemId: BKB, heroId: 1, side: 'radiant' },
  ])
})

test('taking an item apart buys nothing', () => {
  expect(bought([], [ECHO_SABRE], [OGRE_AXE, BROADSWORD, VOID_STONE])).toEqual([
    [ECHO_SABRE, 605],
  ])
})

test('consumables and drops are not kept', () => {
  expect(bought([], [TANGO, CHEESE])).toEqual([])
})

test('a Rapier from the ground is not bought', () => {
  const script = gameFrom(600).at(605, (s) => {
    Object.assign(s.hero(1), { items: slotsOf(RAPIER), netWorth: 11_000 })
    s.hero(2).items = slotsOf(RAPIER)
  })
  expect(script.log()).toMatchObject([{ heroId: 2 }])
})

test('what was held at first sight never gets a time', () => {
  expect(bought([BLINK], [], [BLINK])).toEqual([[BLINK, null]])
})

test('case 17: an unknown item is logged by its id', () => {
  expect(holding([], [99_999]).log()).toMatchObject([{ itemId: 99_999 }])
})
