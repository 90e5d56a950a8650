// What scripts/catalogue writes. Tuples, because the tables ship in the app.

export type HeroRow = [name: string, iconKey: string, skillIds: number[]]

export type TalentRow = number[][]

export type ItemKind =
  | 'basic'
  | 'upgrade'
  | 'recipe'
  | 'consumable'
  /** Dropped or granted, never bought: the Aegis, Cheese and the like. */
  | 'found'

export type ItemRow = [
  name: string,
  iconKey: string,
  cost: number,
  kind: ItemKind,
  glyph: string,
  tint: string,
  componentIds: number[],
]

export type AbilityKind = 'basic' | 'ultimate' | 'talent' | 'attributes'

export type AbilityRow = [
  name: string,
  kind: AbilityKind,
  /** The skill whose level this one shares, for a hero with two stances. */
  twinOfId?: number,
]
