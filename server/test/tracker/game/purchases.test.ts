import { itemSlots } from '@lmt/core/game/inventory'
import { describe, expect, test } from 'vitest'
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

describe('with six full slots in a game joined midway', () => {
  const FULL = [BRACER, BRACER, BRACER, BRACER, OGRE_AXE, HAMMER]
  const logged = (
    { from = 1800, at = 1830, netWorth = 12_000 },
    ...last: number[]
  ) =>
    gameFrom(from, (s) =>
      Object.assign(s.hero(1), { items: FULL, netWorth, gold: 3000 }),
    )
      .until(at - 5)
      .at(at, (s) => (s.hero(1).items = slotsOf(...FULL.slice(0, 4), ...last)))
      .log('purchase')
      .map(({ itemId }) => itemId)

  test('an item that is swapped in at once is not logged', () =>
    expect(logged({}, OGRE_AXE, BLINK)).toEqual([]))

  test('one that is built, paid for now, or comes late is logged', () => {
    expect(logged({}, BKB)).toEqual([BKB])
    expect(logged({ netWorth: 7700 }, OGRE_AXE, BLINK)).toEqual([BLINK])
    expect(logged({ at: 2105 }, OGRE_AXE, BLINK)).toEqual([BLINK])
  })

  test('a game followed from the horn has no such doubt', () =>
    expect(logged({ from: 0, at: 60 }, OGRE_AXE, BLINK)).toEqual([BLINK]))
})

test('case 17: an unknown item is logged by its id', () => {
  expect(holding([], [99_999]).log()).toMatchObject([{ itemId: 99_999 }])
})
