import { abilityRows } from './generated/abilities'

export const ATTRIBUTE_BONUS_ID = 730

export interface Ability {
  id: number
  name: string
  isTalent: boolean
  isUltimate: boolean
  /** The entry of `heroSkills` that a point in it raises: itself, but for a second stance's. */
  skillId: number
}

/** Knows what points are spent on, and not innate or granted abilities. */
export function abilityOf(id: number): Ability | undefined {
  const row = abilityRows[id]
  if (!row) return undefined
  const [name, kind, skillId = id] = row
  return {
    id,
    name,
    isTalent: kind === 'talent',
    isUltimate: kind === 'ultimate',
    skillId,
  }
}
