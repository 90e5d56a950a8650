import { abilityOf, ATTRIBUTE_BONUS_ID } from '@lmt/core/catalogue/abilities'
import { heroSkills } from '@lmt/core/catalogue/heroes'
import type { SkillPoint } from '@lmt/core/model/game'
import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'
import type { FramePlayer } from '../../sources/frames'

/** The game raises attributes by itself at these levels. Only ranks beyond them were chosen. */
const AUTOMATIC_ATTRIBUTE_LEVELS = [15, 16, 17, 19, 20, 21, 22]
const FIRST_ULTIMATE_LEVEL = 6

type Rank = FramePlayer['abilities'][number]

const isTalent = (abilityId: number): boolean =>
  abilityOf(abilityId)?.isTalent ?? false

/** What points went into, without the innate, linked, granted and stolen abilities that are listed too. */
function chosenRanks({ heroId, level, abilities }: FramePlayer): Rank[] {
  const skillIds = heroSkills(heroId)
  const own = abilities.filter(({ abilityId }) => skillIds.includes(abilityId))
  const inEitherStance = abilities.filter(({ abilityId }) =>
    skillIds.includes(abilityOf(abilityId)?.skillId ?? NaN),
  )
  const attributes =
    abilities.find(({ abilityId }) => abilityId === ATTRIBUTE_BONUS_ID)
      ?.level ?? 0
  const automatic = AUTOMATIC_ATTRIBUTE_LEVELS.filter(
    (from) => level >= from,
  ).length
  return [
    // A second stance's ranks either mirror the first's, and then do not fit the level, or count apart.
    ...(sumBy(inEitherStance, 'level') <= level ? inEitherStance : own),
    { abilityId: ATTRIBUTE_BONUS_ID, level: attributes - automatic },
    ...abilities.filter(({ abilityId }) => isTalent(abilityId)),
  ]
}

function newPoints(held: SkillPoint[], line: FramePlayer): number[] {
  const points: number[] = []
  for (const { abilityId, level } of chosenRanks(line)) {
    const spent = sumBy(held, (point) => Number(point.abilityId === abilityId))
    for (let rank = spent; rank < Math.min(level, line.level); rank++)
      points.push(abilityId)
  }
  if (points.length === 0) return points
  // Items can add ranks, but a hero has only a point a level. Talents are free.
  const unspent =
    line.level - held.filter(({ abilityId }) => !isTalent(abilityId)).length
  return [
    ...points
      .filter((abilityId) => !isTalent(abilityId))
      .slice(0, Math.max(unspent, 0)),
    ...points.filter(isTalent),
  ]
}

/** Points that arrive together belong to the last few levels. An ultimate is taken as soon as it can be. */
function spreadOverLevels(
  points: number[],
  held: SkillPoint[],
  level: number,
): SkillPoint[] {
  const paid = points.filter((abilityId) => !isTalent(abilityId))
  const firstLevel = Math.max(level - paid.length + 1, held.at(-1)?.level ?? 1)
  const isUltimateFirst = firstLevel % FIRST_ULTIMATE_LEVEL === 0
  const ordered = sortBy(
    paid,
    (abilityId) => abilityOf(abilityId)?.isUltimate !== isUltimateFirst,
  )
  return [...ordered, ...points.filter(isTalent)].map((abilityId, index) => ({
    abilityId,
    level: Math.min(firstLevel + index, level),
  }))
}

export function advanceSkills(
  held: SkillPoint[],
  line: FramePlayer,
  isSeen: boolean,
): SkillPoint[] {
  const points = newPoints(held, line)
  if (points.length === 0) return held
  return held.concat(
    isSeen
      ? spreadOverLevels(points, held, line.level)
      : points.map((abilityId) => ({ abilityId, level: null })),
  )
}
