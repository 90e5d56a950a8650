import { z } from 'zod'
import type { SeriesLink } from '../source'
import { optionalId, parseReply, readable, requiredId } from './fields'

const replySchema = z.object({
  games: readable(
    z.object({
      match_id: requiredId,
      league_node_id: optionalId,
      series_id: optionalId,
    }),
  ),
})

export const parseSeriesLinks = (text: string): SeriesLink[] =>
  parseReply('GetLiveGames', replySchema, text).games.map((game) => ({
    gameId: game.match_id,
    nodeId: game.league_node_id,
    seriesId: game.series_id,
  }))
