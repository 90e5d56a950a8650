import type { BestOf } from '@lmt/core/model/series'
import uniqBy from 'lodash/uniqBy'
import { z } from 'zod'
import type { GameFrame } from '../frames'
import type { LiveGames } from '../source'
import {
  gameIdSchema,
  liveGameSchema,
  parseKeepingAbilities,
  teamsSchema,
} from './liveGameSchema'
import { readSide } from './liveScoreboard'

const BEST_OF_BY_SERIES_TYPE: BestOf[] = [1, 3, 5, 2]

const replySchema = z.object({
  result: z.union([
    z.object({
      games: z.array(z.unknown()),
      status: z.literal(200).optional(),
    }),
    z.object({ games: z.never().optional(), status: z.literal(200) }),
  ]),
})

/** Null for a game that is not between two different, named teams. Throws if it cannot be read. */
function readGame(entry: unknown): GameFrame | null {
  const { radiant_team: radiant, dire_team: dire } = teamsSchema.parse(entry)
  if (
    !radiant?.team_id ||
    !radiant.team_name ||
    !dire?.team_id ||
    !dire.team_name
  )
    return null
  if (radiant.team_id === dire.team_id) return null

  const { scoreboard, ...game } = liveGameSchema.parse(entry)
  const names = new Map(
    game.players.map(({ account_id, name }) => [account_id, name]),
  )
  return {
    id: String(game.match_id),
    leagueId: String(game.league_id),
    nodeId: game.league_node_id ? String(game.league_node_id) : null,
    bestOf: BEST_OF_BY_SERIES_TYPE[game.series_type] ?? 1,
    spectators: game.spectators,
    radiant: {
      id: String(radiant.team_id),
      name: radiant.team_name,
      seriesWins: game.radiant_series_wins,
    },
    dire: {
      id: String(dire.team_id),
      name: dire.team_name,
      seriesWins: game.dire_series_wins,
    },
    scoreboard: scoreboard
      ? {
          clockSec: scoreboard.duration,
          roshanSec: Math.ceil(scoreboard.roshan_respawn_timer),
          radiant: readSide('radiant', scoreboard.radiant, names),
          dire: readSide('dire', scoreboard.dire, names),
        }
      : null,
  }
}

function readEntries(text: string): unknown[] {
  try {
    return (
      replySchema.parse(parseKeepingAbilities(text.trim())).result.games ?? []
    )
  } catch (cause) {
    throw new Error('GetLiveLeagueGames did not answer with a list of games', {
      cause,
    })
  }
}

/** Throws on a junk reply. A junk game within a good reply costs only that game. */
export function parseLiveGames(text: string): LiveGames {
  const frames: GameFrame[] = []
  const unreadableIds: string[] = []
  for (const entry of readEntries(text)) {
    try {
      const frame = readGame(entry)
      if (frame) frames.push(frame)
    } catch (error) {
      if (!(error instanceof z.ZodError)) throw error
      const { data } = gameIdSchema.safeParse(entry)
      if (data) unreadableIds.push(String(data.match_id))
    }
  }
  return { frames: uniqBy(frames, 'id'), unreadableIds }
}
