import type { ItemKind, ItemRow } from '../../core/src/catalogue/rows'
import { items } from 'dotaconstants'
import tintsByGlyph from './itemLooks.json'

interface SourceItem {
  id: number
  dname?: string
  cost?: number | null
  qual?: string
  components?: string[] | null
}

const sourceItems: Record<string, SourceItem> = items

/** The source prices these, though no shop sells them. */
const FOUND =
  /^(cheese|royale_with_cheese|refresher_shard|tango_single|.*_roshan)$/
/** The source files these as consumables, though they stay in a build. */
const KEPT = new Set(['branches', 'moon_shard'])
const RECIPE = 'recipe_'

type Look = [glyph: string, tint: string]
const PLAIN_LOOK: Look = ['swap-bag', '#c9ced6']

const looks = new Map(
  Object.entries(tintsByGlyph).flatMap(([glyph, tints]) =>
    Object.entries(tints).map(([key, tint]): [string, Look] => [
      key,
      [glyph, tint],
    ]),
  ),
)

/** As in the game, recipes are scrolls. The golden angle keeps neighbours' hues far apart. */
const recipeLook = (index: number): Look => [
  'tied-scroll',
  `hsl(${Math.round(index * 137.508) % 360}, 45%, 72%)`,
]

function kindOf(key: string, { cost, qual, components }: SourceItem): ItemKind {
  if (!cost || FOUND.test(key)) return 'found'
  if (key.startsWith(RECIPE)) return 'recipe'
  if (qual?.startsWith('consumable') && !KEPT.has(key)) return 'consumable'
  return components?.length ? 'upgrade' : 'basic'
}

/** The source leaves an item's recipe out of its components. */
const componentIds = (key: string, { components }: SourceItem): number[] =>
  [...(components ?? []), RECIPE + key].flatMap(
    (part) => sourceItems[part]?.id ?? [],
  )

/** The source gives every level of Dagon one name. */
function nameOf(key: string, name: string): string {
  const level = /_(\d)$/.exec(key)?.[1]
  const isShared = name === sourceItems[key.replace(/_\d$/, '')]?.dname
  return level && isShared ? `${name} ${level}` : name
}

/** Neutral items have a slot of their own, which the feed does not show, so they are left out. */
export function itemRows(): Record<number, ItemRow> {
  const rows: Record<number, ItemRow> = {}
  let recipes = 0
  for (const [key, item] of Object.entries(sourceItems)) {
    if (!item.dname || !(item.cost || looks.has(key))) continue
    const look = key.startsWith(RECIPE) ? recipeLook(recipes++) : looks.get(key)
    if (!look)
      console.warn(`${key} needs a glyph in scripts/catalogue/itemLooks.json`)
    rows[item.id] = [
      nameOf(key, item.dname),
      key,
      item.cost ?? 0,
      kindOf(key, item),
      ...(look ?? PLAIN_LOOK),
      componentIds(key, item),
    ]
  }
  return rows
}
