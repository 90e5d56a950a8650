import { z } from 'zod'
import { BUILDING_KEYS } from '../game/buildings'
import { LOG_TYPES } from '../game/log'
import { KDA_KINDS, ULTIMATE_STATES } from '../model/game'
import { gameHeaderSchema, sideSchema } from './matches'

const buildingKey = z.enum(BUILDING_KEYS)

const draftEntry = z.object({
  heroId: z.int(),
  side: sideSchema,
  order: z
    .int()
    .nullable()
    .describe('Counts picks and bans together, from 0. Null when not known.'),
})

const itemSlot = z.object({ itemId: z.int(), boughtAtSec: z.int().nullable() })

const playerLine = z.object({
  gameId: z.string(),
  accountId: z.string(),
  name: z.string(),
  side: sideSchema,
  slot: z.int(),
  heroId: z.int().describe('0 until the player has a hero'),
  kills: z.int(),
  deaths: z.int(),
  assists: z.int(),
  lastHits: z.int(),
  denies: z.int(),
  gold: z.int(),
  netWorth: z.int(),
  gpm: z.int(),
  xpm: z.int(),
  level: z.int().describe('0 until the player has a hero'),
  respawnSec: z.int().describe('0 while alive'),
  ultimate: z.enum(ULTIMATE_STATES),
  ultimateCooldownSec: z.int(),
  hasBuyback: z.boolean(),
  items: z.array(itemSlot.nullable()).describe('The six slots'),
  purchases: z.array(itemSlot).describe('Oldest first, without consumables'),
  skillOrder: z
    .array(z.int())
    .describe('The points that were seen being spent, talents included'),
  skills: z
    .array(z.object({ abilityId: z.int(), level: z.int().nullable() }))
    .describe(
      'Every point, with the hero level that it was spent at where that was seen',
    ),
  kdaTimeline: z.array(z.object({ kind: z.enum(KDA_KINDS), atSec: z.int() })),
})

const building = z.object({
  gameId: z.string(),
  key: buildingKey,
  kind: z.enum(['tower', 'barracks']),
  alive: z.boolean(),
})

const position = z.object({
  gameId: z.string(),
  heroId: z.int(),
  x: z.number().describe('0 is the west edge and 1 the east'),
  y: z.number().describe('0 is the north edge and 1 the south'),
  atSec: z.int(),
})

const logEvent = z.object({
  id: z.string(),
  gameId: z.string(),
  atSec: z.int(),
  earliestSec: z
    .int()
    .nullable()
    .describe(
      'Set when the feed was out: the event fell between this and atSec',
    ),
  type: z.enum(LOG_TYPES),
  text: z.string(),
  side: sideSchema.nullable().describe('The side that acted or gained'),
  heroId: z
    .int()
    .optional()
    .describe('Who acted; absent where that is not certain'),
  victimHeroId: z.int().optional(),
  itemId: z.int().optional(),
  buildingKey: buildingKey.optional(),
  fight: z
    .object({
      endSec: z.int(),
      victimHeroIds: z.array(z.int()),
      goldSwing: z.int().describe("The change in Radiant's lead"),
    })
    .optional(),
})

const graphPoint = z.object({
  gameId: z.string(),
  minute: z.int(),
  netWorthDiff: z.int(),
  xpDiff: z.int(),
})

export const gameViewSchema = gameHeaderSchema.extend({
  mapVersion: z
    .string()
    .nullable()
    .describe('Null when only the result is known'),
  roshanRespawnSec: z.int().describe('0 while he is up'),
  picks: z.array(draftEntry),
  bans: z.array(draftEntry),
  players: z.array(playerLine),
  buildings: z.array(building),
  positions: z.array(position),
  log: z.array(logEvent).describe('Newest first'),
  graph: z
    .array(graphPoint)
    .describe('The whole minutes that were seen, then the state now'),
})

export type GameView = z.infer<typeof gameViewSchema>
