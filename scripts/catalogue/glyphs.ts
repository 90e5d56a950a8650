import { icons } from '@iconify-json/game-icons'
import type { ItemRow } from '../../core/src/catalogue/rows'

/** For the map and the log. */
const OTHER_GLYPHS = [
  'daemon-skull',
  'stone-tower',
  'barracks',
  'death-skull',
  'two-coins',
]

/** A tenth of a unit in a box of 512 cannot be seen, and the digits are a third of the download. */
const rounded = (path: string): string =>
  path
    .replace(
      /-?(\d+\.?\d*|\.\d+)(e-?\d+)?/g,
      (number) => ` ${Number(Number(number).toFixed(1))}`,
    )
    .replace(/ +/g, ' ')
    .replace(/ ?([a-z-]) ?/gi, '$1')

function pathOf(glyph: string): string {
  const path = / d="([^"]+)"/.exec(icons.icons[glyph]?.body ?? '')?.[1]
  if (!path) throw new Error(`game-icons has no glyph named ${glyph}`)
  return rounded(path)
}

export function glyphsModule(items: ItemRow[]): string {
  const glyphs = new Set([
    ...items.map(([, , , , glyph]) => glyph),
    ...OTHER_GLYPHS,
  ])
  const paths = Object.fromEntries(
    [...glyphs].map((glyph) => [glyph, pathOf(glyph)]),
  )
  return `export const glyphPaths: Record<string, string> = ${JSON.stringify(paths)}`
}
