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

const ABILITIES = new Map(
  Object.entries(abilityRows).map(
    ([key, [name, kind, twinOfId]]): [number, Ability] => {
      const id = Number(key)
      return [
        id,
        {
          id,
          name,
          isTalent: kind === 'talent',
          isUltimate: kind === 'ultimate',
          skillId: twinOfId ?? id,
        },
      ]
    },
  ),
)

/** Knows what points are spent on, and not innate or granted abilities. */
export const abilityOf = (id: number): Ability | undefined => ABILITIES.get(id)
