import { ATTRIBUTE_BONUS_ID } from '@lmt/core/catalogue/abilities'
import { heroSkills } from '@lmt/core/catalogue/heroes'
import { heroTalents } from '@lmt/core/catalogue/talents'
import { expect, test } from 'vitest'
import { GameScript } from '../../support/gameScript'

const [SHADOW_FIEND, RUBICK, KEZ] = [11, 86, 145]
const [GLYPH, SECOND_RAZE, NECROMASTERY, FALCON_RUSH] = [8034, 5060, 5062, 1502]

/** Each step is the hero's level and its listed ranks; the first is the first sight. */
function skillsAfter(
  heroId: number,
  ...steps: [level: number, ranks: Record<number, number>][]
) {
  const script = new GameScript()
  const hero = Object.assign(script.hero(1), { heroId })
  steps.forEach(([level, ranks], index) => {
    const abilities = Object.entries(ranks).map(([id, rank]) => ({
      abilityId: Number(id),
      level: rank,
    }))
    script.at(600 + 5 * index, () => Object.assign(hero, { level, abilities }))
  })
  return script
    .player(heroId)
    .skills.map(({ abilityId, level }) => [abilityId, level])
}

const [raze, frenzy, , requiem] = heroSkills(SHADOW_FIEND) as [
  number,
  number,
  number,
  number,
]

test('innate, linked and common abilities are no points', () => {
  const noise = { [GLYPH]: 1, [NECROMASTERY]: 1 }
  expect(
    skillsAfter(
      SHADOW_FIEND,
      [1, noise],
      [1, { ...noise, [raze]: 1, [SECOND_RAZE]: 1 }],
      [3, { ...noise, [raze]: 1, [SECOND_RAZE]: 1, [frenzy]: 1 }],
    ),
  ).toEqual([
    [raze, 1],
    [frenzy, 3],
  ])
})

test('a stolen spell is no point', () => {
  expect(skillsAfter(RUBICK, [6, {}], [7, { [requiem]: 1 }])).toEqual([])
})

test('points from before first sight have no level, and later ones do', () => {
  const talent = heroTalents(SHADOW_FIEND)[0]![0]!
  expect(
    skillsAfter(
      SHADOW_FIEND,
      [9, { [raze]: 1 }],
      [10, { [raze]: 2, [talent]: 1 }],
    ),
  ).toEqual([
    [raze, null],
    [raze, 10],
    [talent, 10],
  ])
})

test('of two points in one poll, the ultimate takes level 6', () => {
  const both = { [raze]: 1, [requiem]: 1 }
  expect(skillsAfter(SHADOW_FIEND, [4, {}], [6, both])).toEqual([
    [raze, 5],
    [requiem, 6],
  ])
  expect(skillsAfter(SHADOW_FIEND, [5, {}], [7, both])).toEqual([
    [requiem, 6],
    [raze, 7],
  ])
})

test('attribute ranks count only beyond the automatic ones', () => {
  expect(
    skillsAfter(SHADOW_FIEND, [14, {}], [16, { [ATTRIBUTE_BONUS_ID]: 2 }]),
  ).toEqual([])
  expect(
    skillsAfter(SHADOW_FIEND, [3, {}], [4, { [ATTRIBUTE_BONUS_ID]: 1 }]),
  ).toEqual([[ATTRIBUTE_BONUS_ID, 4]])
})

test('ranks from items never give more points than levels', () => {
  expect(
    skillsAfter(SHADOW_FIEND, [2, { [raze]: 2, [frenzy]: 1 }]),
  ).toHaveLength(2)
})

test('a second stance that mirrors the first counts once', () => {
  const slash = heroSkills(KEZ)[0]!
  expect(
    skillsAfter(KEZ, [1, {}], [1, { [slash]: 1, [FALCON_RUSH]: 1 }]),
  ).toEqual([[slash, 1]])
  expect(skillsAfter(KEZ, [1, {}], [1, { [FALCON_RUSH]: 1 }])).toEqual([
    [FALCON_RUSH, 1],
  ])
})
