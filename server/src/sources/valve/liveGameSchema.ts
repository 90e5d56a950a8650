// One game of GetLiveLeagueGames. The bounds are far beyond any real game: they catch junk.
import { z } from 'zod'
import { shortName } from './fields'

const DAY_SEC = 86_400

const id = z.int().nonnegative()
const tally = z.int().min(0).max(100_000)
const gold = z.int().min(-1_000_000).max(1_000_000)
const timer = z
  .number()
  .min(-DAY_SEC)
  .max(DAY_SEC)
  .transform((sec) => Math.max(sec, 0))
const slotItem = z.int().min(-1)

const player = z.object({
  player_slot: id,
  account_id: id.default(0),
  hero_id: id,
  kills: tally,
  death: tally,
  assists: tally,
  last_hits: tally,
  denies: tally,
  gold,
  net_worth: gold,
  level: z.int().min(0).max(100),
  gold_per_min: gold,
  xp_per_min: gold,
  respawn_timer: timer,
  item0: slotItem,
  item1: slotItem,
  item2: slotItem,
  item3: slotItem,
  item4: slotItem,
  item5: slotItem,
  // No event or total rests on these, so a game that lacks them is still worth showing.
  ultimate_state: id.default(0),
  ultimate_cooldown: timer.default(0),
  position_x: z.number().default(0),
  position_y: z.number().default(0),
})

const heroIds = z
  .array(z.object({ hero_id: id }))
  .max(32)
  .default([])
  .transform((entries) => entries.map((entry) => entry.hero_id))

const abilities = z.array(z.object({ ability_id: id, ability_level: tally }))

const side = z.object({
  score: tally,
  tower_state: id,
  barracks_state: id,
  picks: heroIds,
  bans: heroIds,
  players: z.array(player).max(24).default([]),
  abilities: z.array(abilities),
})

const team = z
  .object({ team_id: id.default(0), team_name: shortName.default('') })
  .optional()

export const gameIdSchema = z.object({ match_id: z.int().positive() })
export const teamsSchema = z.object({ radiant_team: team, dire_team: team })

/** The renamed copies of Valve's repeated `abilities` key, gathered in their order. */
function gatherAbilities(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value
  const blocks = Object.entries(value).filter(([key]) =>
    key.startsWith('abilities#'),
  )
  return { ...value, abilities: blocks.map(([, block]) => block) }
}

const sideWithAbilities = z.preprocess(gatherAbilities, side)

export const liveGameSchema = gameIdSchema.extend({
  league_id: z.int().positive(),
  league_node_id: id.default(0),
  series_type: id.default(0),
  radiant_series_wins: tally.default(0),
  dire_series_wins: tally.default(0),
  spectators: id.default(0),
  players: z
    .array(z.object({ account_id: id.default(0), name: shortName.default('') }))
    .default([]),
  scoreboard: z
    .object({
      duration: timer,
      roshan_respawn_timer: timer,
      radiant: sideWithAbilities,
      dire: sideWithAbilities,
    })
    .optional(),
})

export type ValveSide = z.infer<typeof side>
export type ValvePlayer = z.infer<typeof player>

/** `JSON.parse` keeps only the last of a repeated key, so each copy first gets a name of its own. */
export function parseKeepingAbilities(text: string): unknown {
  let copies = 0
  return JSON.parse(
    text.replace(/"abilities"\s*:/g, () => `"abilities#${copies++}":`),
  )
}
