import { colors } from './colors'

export const theme = {
  background: colors.night,
  card: colors.card,
  raised: colors.raised,
  line: colors.line,
  text: colors.white,
  figure: colors.silver,
  subtext: colors.ash,
  /** Text on an accent or side colour. */
  onColor: colors.night,
  radiant: colors.mint,
  dire: colors.coral,
  gold: colors.amber,
  live: colors.coral,
} as const

export const ACCENTS = [
  'purple',
  'blue',
  'teal',
  'yellow',
  'amber',
  'pink',
] as const
export type Accent = (typeof ACCENTS)[number]

export const RADIUS = 12
export const PADDING = 12
export const GAP = 8
/** The coloured bar on a card's left edge. */
export const EDGE = 4
/** The smallest thing that a thumb should have to hit. */
export const TOUCH = 44
/** Lists stop growing here, so that a tablet's rows stay readable. */
export const COLUMN_WIDTH = 720
