import { itemRows } from './generated/items'
import type { ItemKind } from './rows'

export const AEGIS_ID = 117

export interface Item {
  id: number
  name: string
  iconKey: string
  cost: number
  kind: ItemKind
  /** A game-icons name, and the colour to fill it with. */
  glyph: string
  tint: string
  /** What it is combined from, its recipe included. */
  componentIds: number[]
}

export function itemOf(id: number): Item | undefined {
  const row = itemRows[id]
  if (!row) return undefined
  const [name, iconKey, cost, kind, glyph, tint, componentIds] = row
  return { id, name, iconKey, cost, kind, glyph, tint, componentIds }
}

/** An item that the catalogue lacks costs nothing and has no parts. */
export const costOf = (id: number): number => itemOf(id)?.cost ?? 0
export const partsOf = (id: number): number[] => itemOf(id)?.componentIds ?? []
