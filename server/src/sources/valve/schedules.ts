import uniqBy from 'lodash/uniqBy'
import { z } from 'zod'
import type { Schedule, ScheduleNode, TeamInfo } from '../source'
import {
  logoUrl,
  longName,
  parseReply,
  readable,
  requiredId,
  shortName,
} from './fields'
import { leagueSchema } from './leagues'
import { nodeIdSchema, readNode } from './scheduleNode'

const ROUND_ROBIN = 2
const SWISS = 3
const DEEPEST_GROUP = 16

const teamSchema = z
  .object({
    team_id: requiredId,
    team_name: shortName.catch(''),
    team_tag: shortName.catch(''),
    team_logo_url: logoUrl,
  })
  .transform((team): TeamInfo => ({
    id: team.team_id,
    name: team.team_name,
    tag: team.team_tag,
    region: '',
    logoSource: team.team_logo_url,
  }))

const entries = z.array(z.unknown()).default([])

const groupSchema = z.object({
  name: longName.catch(''),
  node_group_type: z.int().catch(0),
  default_node_type: z.int().catch(0),
  team_standings: readable(teamSchema).catch([]),
  nodes: entries,
  node_groups: entries,
})

type Group = z.infer<typeof groupSchema>

/** Every group with those inside it. One with no name goes by its parent's. */
function groupsIn(list: unknown[], parentName: string, depth: number): Group[] {
  if (depth > DEEPEST_GROUP) return []
  return readable(groupSchema)
    .parse(list)
    .flatMap((group) => {
      const name = group.name || parentName
      return [
        { ...group, name },
        ...groupsIn(group.node_groups, name, depth + 1),
      ]
    })
}

const scheduleSchema = z
  .object({ info: leagueSchema, node_groups: entries })
  .transform((data): Schedule => {
    const groups = groupsIn(data.node_groups, '', 0)
    const nodes: ScheduleNode[] = []
    const unreadable: unknown[] = []
    for (const group of groups) {
      const stage = {
        stage: group.name,
        stageHasTable: [ROUND_ROBIN, SWISS].includes(group.node_group_type),
        nodeType: group.default_node_type,
      }
      for (const entry of group.nodes) {
        const node = readNode(entry, stage)
        if (node) nodes.push(node)
        else unreadable.push(entry)
      }
    }
    return {
      league: data.info,
      teams: groups.flatMap((group) => group.team_standings),
      nodes: uniqBy(nodes, 'nodeId'),
      unreadableNodeIds: readable(nodeIdSchema)
        .parse(unreadable)
        .map((node) => node.node_id),
    }
  })

const replySchema = z.object({ leagues: readable(scheduleSchema) })

export const parseSchedules = (text: string): Schedule[] =>
  parseReply('GetLeaguesData', replySchema, text).leagues
