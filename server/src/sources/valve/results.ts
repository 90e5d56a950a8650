import type { Side } from '@lmt/core/model/series'
import { z } from 'zod'
import type { GameResult } from '../source'
import { gameLength, optionalId, parseReply } from './fields'

const WINNER_BY_OUTCOME: Record<number, Side> = { 2: 'radiant', 3: 'dire' }
const FIRST_UNSCORED_OUTCOME = 64

const kills = z.int().min(0).max(10_000).catch(0)

const replySchema = z
  .object({
    match_id: optionalId,
    match_outcome: z.int(),
    duration: gameLength,
    radiant_score: kills,
    dire_score: kills,
    tourney: z
      .object({ radiant_team_id: optionalId })
      .optional()
      .catch(undefined),
  })
  .nullable()

/** Null while the result is not in, which Valve says with `null` or a zeroed stub. */
export function parseResult(text: string, gameId: string): GameResult | null {
  const reply = parseReply('GetLeagueMatchMinimal', replySchema, text)
  if (!reply || (reply.match_id ?? gameId) !== gameId) return null
  const winner = WINNER_BY_OUTCOME[reply.match_outcome] ?? null
  if (!winner && reply.match_outcome < FIRST_UNSCORED_OUTCOME) return null
  const { radiant_score: radiant, dire_score: dire } = reply
  return {
    winner,
    radiantTeamId: reply.tourney?.radiant_team_id ?? null,
    durationSec: reply.duration,
    kills: radiant + dire > 0 ? { radiant, dire } : null,
  }
}
