import { heroRows } from './generated/heroes'

export interface Hero {
  id: number
  name: string
  iconKey: string
}

export function heroOf(id: number): Hero | undefined {
  const row = heroRows[id]
  return row && { id, name: row[0], iconKey: row[1] }
}

/** The abilities that the hero spends points on, in the order of the game's own bar. */
export const heroSkills = (heroId: number): number[] =>
  heroRows[heroId]?.[2] ?? []
