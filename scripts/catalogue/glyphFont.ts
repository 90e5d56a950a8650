// Item glyphs ship as a font: a scoreboard has sixty, and a letter is cheaper to draw than a vector view.
import { icons } from '@iconify-json/game-icons'
import svg2ttf from 'svg2ttf'
import svgpath from 'svgpath'
import type { ItemRow } from '../../core/src/catalogue/rows'
import { writeFont } from './output'

/** For the map and the log. */
const OTHER_GLYPHS = [
  'daemon-skull',
  'stone-tower',
  'barracks',
  'death-skull',
  'two-coins',
]

/** A drawing is 512 units wide, and gets a margin inside its letter. */
const MARGIN = 32
const EM = 512 + 2 * MARGIN
const PRIVATE_USE = 0xe000

/** A font's y axis points up. */
function outlineOf(glyph: string): string {
  const path = / d="([^"]+)"/.exec(icons.icons[glyph]?.body ?? '')?.[1]
  if (!path) throw new Error(`game-icons has no glyph named ${glyph}`)
  return svgpath(path)
    .matrix([1, 0, 0, -1, MARGIN, EM - MARGIN])
    .toString()
}

export function writeGlyphFont(items: ItemRow[]): Promise<void> {
  const glyphs = new Set([
    ...items.map(([, , , , glyph]) => glyph),
    ...OTHER_GLYPHS,
  ])
  const codes = [...glyphs].map(
    (glyph, index) => [glyph, PRIVATE_USE + index] as const,
  )
  const letters = codes.map(
    ([glyph, code]) => `<glyph unicode="&#${code};" d="${outlineOf(glyph)}"/>`,
  )
  const { buffer } = svg2ttf(
    `<svg><font id="glyphs" horiz-adv-x="${EM}">
      <font-face units-per-em="${EM}" ascent="${EM}" descent="0"/>${letters.join('')}
    </font></svg>`,
    // A fixed date keeps the file's hash, and so the fans' cached copy.
    { ts: 0, copyright: 'game-icons.net, CC BY 3.0' },
  )
  return writeFont('glyph', Object.fromEntries(codes), buffer)
}
