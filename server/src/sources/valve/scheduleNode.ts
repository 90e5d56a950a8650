import type { BestOf } from '@lmt/core/model/series'
import uniqBy from 'lodash/uniqBy'
import { z } from 'zod'
import type { ScheduleNode } from '../source'
import {
  gameLength,
  optionalId,
  optionalTime,
  readable,
  requiredId,
} from './fields'

const BEST_OF_BY_NODE_TYPE: Record<number, BestOf> = { 1: 1, 2: 3, 3: 5, 4: 2 }
const MOST_GAMES = 9

/** What a node takes from the group that holds it. */
export interface Stage extends Pick<ScheduleNode, 'stage' | 'stageHasTable'> {
  nodeType: number
}

const wins = z.int().min(0).max(MOST_GAMES).default(0)

export const nodeIdSchema = z.object({ node_id: requiredId })

const nodeSchema = nodeIdSchema
  .extend({
    series_id: optionalId,
    node_type: z.int().default(0),
    scheduled_time: optionalTime,
    actual_time: optionalTime,
    team_id_1: optionalId,
    team_id_2: optionalId,
    team_1_wins: wins,
    team_2_wins: wins,
    matches: readable(
      z.object({
        match_id: requiredId,
        winning_team_id: requiredId,
        duration: gameLength,
      }),
    ).default([]),
    has_started: z.boolean().default(false),
    is_completed: z.boolean().default(false),
  })
  .refine(
    (node) => node.team_id_1 === null || node.team_id_1 !== node.team_id_2,
  )

export function readNode(
  entry: unknown,
  { nodeType, ...stage }: Stage,
): ScheduleNode | undefined {
  const node = nodeSchema.safeParse(entry).data
  if (!node) return undefined
  const teamIds: ScheduleNode['teamIds'] = [node.team_id_1, node.team_id_2]
  const games = uniqBy(node.matches, 'match_id').filter((game) =>
    teamIds.includes(game.winning_team_id),
  )
  return {
    ...stage,
    nodeId: node.node_id,
    seriesId: node.series_id,
    bestOf: BEST_OF_BY_NODE_TYPE[node.node_type || nodeType] ?? null,
    scheduledAt: node.scheduled_time,
    startedAt: node.actual_time,
    teamIds,
    wins: [node.team_1_wins, node.team_2_wins],
    games: games.slice(0, MOST_GAMES).map((game) => ({
      id: game.match_id,
      winnerTeamId: game.winning_team_id,
      durationSec: game.duration,
    })),
    hasStarted: node.has_started,
    isCompleted: node.is_completed,
  }
}
