import { AEGIS_ID } from '@lmt/core/catalogue/items'
import { BUILDING_KEYS } from '@lmt/core/game/buildings'
import { expect, test } from 'vitest'
import { gameFrom, slotsOf } from '../../support/gameScript'

test('a building is credited to the other side', () => {
  const script = gameFrom(600)
    .at(605, (s) => s.raze('dire_mid_t1'))
    .until(700)
  expect(script.log()).toMatchObject([
    {
      type: 'building',
      atSec: 605,
      side: 'radiant',
      buildingKey: 'dire_mid_t1',
    },
  ])
})

test('a side can lose every building', () => {
  const keys = BUILDING_KEYS.filter((key) => key.startsWith('dire'))
  const script = gameFrom(600)
  keys.forEach((key, index) => script.at(605 + 5 * index, (s) => s.raze(key)))
  expect(script.log().map(({ buildingKey }) => buildingKey)).toEqual(keys)
})

test("Roshan's side is known once the Aegis shows, which is no purchase", () => {
  const script = gameFrom(600).at(605, (s) => (s.board.roshanSec = 540))
  expect(script.log()).toMatchObject([
    { type: 'roshan', atSec: 605, side: null },
  ])
  script.at(610, (s) => (s.hero(8).items = slotsOf(AEGIS_ID))).until(700)
  expect(script.log()).toMatchObject([
    { type: 'roshan', atSec: 605, side: 'dire', heroId: 8 },
  ])
})

test('an Aegis from the kill before credits nobody', () => {
  const script = gameFrom(600, (s) => (s.hero(1).items = slotsOf(AEGIS_ID))).at(
    605,
    (s) => (s.board.roshanSec = 300),
  )
  expect(script.log()).toMatchObject([{ type: 'roshan', side: null }])
})
