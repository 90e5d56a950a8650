import { expect, test } from 'vitest'
import { abilityOf, ATTRIBUTE_BONUS_ID } from '../src/catalogue/abilities'
import { heroRows } from '../src/catalogue/generated/heroes'
import { itemRows } from '../src/catalogue/generated/items'
import { heroOf, heroSkills } from '../src/catalogue/heroes'
import { AEGIS_ID, itemOf } from '../src/catalogue/items'
import { heroTalents } from '../src/catalogue/talents'

const INVOKER = 74
const heroIds = Object.keys(heroRows).map(Number)
const items = Object.keys(itemRows).map((id) => itemOf(Number(id))!)

test('ids have the names that fans know', () => {
  expect(heroOf(131)?.name).toBe('Ringmaster')
  expect(itemOf(AEGIS_ID)).toMatchObject({
    name: 'Aegis of the Immortal',
    kind: 'found',
  })
  expect(itemOf(202)?.name).toBe('Dagon 3')
  expect(abilityOf(ATTRIBUTE_BONUS_ID)?.name).toBe('Attribute Bonus')
})

test('case 17: unknown ids are undefined', () => {
  expect([heroOf(999), heroOf(0), itemOf(99_999), abilityOf(99_999)]).toEqual(
    Array(4).fill(undefined),
  )
  expect(heroSkills(999)).toEqual([])
})

// When a patch breaks this, see LINKED in scripts/catalogue/abilities.ts.
test('every hero levels three skills and an ultimate', () => {
  const odd = heroIds.filter(
    (id) =>
      heroSkills(id)
        .map((skill) => abilityOf(skill)?.isUltimate)
        .join() !== 'false,false,false,true',
  )
  expect(odd).toEqual([INVOKER])
  expect(heroSkills(INVOKER)).toHaveLength(3)
})

test('every hero has eight talents with readable names', () => {
  for (const id of heroIds) {
    const talents = heroTalents(id).flat().map(abilityOf)
    expect(
      talents.filter(
        (talent) => talent?.isTalent && /^[^{}_]+$/.test(talent.name),
      ),
      heroOf(id)?.name,
    ).toHaveLength(8)
  }
})

test('no two items share both glyph and tint, and none lacks a glyph of its own', () => {
  const looks = items.map(({ glyph, tint }) => glyph + tint)
  expect(
    items.filter((_, index) => looks.indexOf(looks[index]!) !== index),
  ).toEqual([])
  expect(items.filter(({ glyph }) => glyph === 'swap-bag')).toEqual([])
})
