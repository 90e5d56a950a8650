// What a good schedule does to its league's matches.
import type { Schedule, ScheduleNode } from '../../sources/source'
import { adoptions } from './adoption'
import { amend } from './amend'
import { DATES, DROPPED_AFTER_SCHEDULES } from './limits'
import { applyEach, withMatch } from './lists'
import {
  blankMatch,
  hasGame,
  teamsWithin,
  watching,
  type Match,
  type Notes,
} from './match'
import { followNode, hasBegun, type ScheduleMoment } from './node'
import { featuredIdIn } from './registry'

/**
 * With the teams in it, a node id that a new bracket uses again is a new key. A cancelled match
 * has a key of its own, since its node may yet be given a new date.
 */
export const nodeKeyOf = (
  nodeId: string,
  teamIds: Notes['teamIds'],
  isCancelled = false,
): string =>
  [nodeId, ...[...teamIds].sort(), ...(isCancelled ? ['cancelled'] : [])].join(
    '/',
  )

/** Leaves out undated nodes, and the old bracket that comes with a reused league id. */
function isCurrent(
  node: ScheduleNode,
  { league }: Schedule,
  { now, registry }: ScheduleMoment,
): boolean {
  const time = hasBegun(node)
    ? (node.startedAt ?? node.scheduledAt)
    : node.scheduledAt
  const isFeatured = featuredIdIn(registry, now) === league.id
  return (
    time !== null &&
    time >= Math.min(now, isFeatured ? league.startsAt : now) - DATES.history
  )
}

/** Cancels a match that the schedule no longer has, and frees one whose node now names other teams. */
function checkNode(
  match: Match,
  schedule: Schedule,
  node: ScheduleNode | undefined,
  moment: ScheduleMoment,
): Match {
  const { notes, watch, state } = match
  if (!notes.node || schedule.unreadableNodeIds?.includes(notes.node.nodeId))
    return match
  if (node) {
    if (notes.beganAt === null || teamsWithin(node.teamIds, notes.teamIds))
      return match
    // The old node stays as evidence of the score, under an id that no schedule uses.
    return amend(
      match,
      { node: { ...notes.node, nodeId: `${notes.node.nodeId}@${match.id}` } },
      moment,
    )
  }
  if (
    notes.games.length > 0 ||
    state.series.status === 'finished' ||
    notes.closedBy
  )
    return match
  const missedSchedules = watch.missedSchedules + 1
  const missed = watching(match, { missedSchedules })
  return missedSchedules < DROPPED_AFTER_SCHEDULES
    ? missed
    : amend(missed, { closedBy: 'dropped' }, moment)
}

/**
 * `storedKeys` names the nodes that the store has, so that a match which has left memory is not
 * made again. A placeholder whose node adopts another match is left out of the result.
 */
export function trackNodes(
  before: Match[],
  schedule: Schedule,
  storedKeys: ReadonlySet<string>,
  moment: ScheduleMoment,
): Match[] {
  const nodes = new Map(schedule.nodes.map((node) => [node.nodeId, node]))
  const checked = before.map((match) =>
    checkNode(
      match,
      schedule,
      nodes.get(match.notes.node?.nodeId ?? ''),
      moment,
    ),
  )
  const owners = new Map(
    checked.map((match) => [match.notes.node?.nodeId, match]),
  )
  const wanted = [...nodes.values()].filter(
    ({ nodeId, teamIds }) =>
      owners.has(nodeId) || !storedKeys.has(nodeKeyOf(nodeId, teamIds)),
  )
  const adopted = adoptions(
    checked.filter(({ notes }) => notes.node === null),
    wanted.filter(({ nodeId }) => owners.get(nodeId)?.notes.beganAt == null),
  )

  function follow(matches: Match[], node: ScheduleNode): Match[] {
    const owner = owners.get(node.nodeId)
    const known = adopted.get(node.nodeId) ?? owner
    if (!known && !isCurrent(node, schedule, moment)) return matches
    const match =
      known ??
      blankMatch(
        schedule.league.id,
        nodeKeyOf(node.nodeId, node.teamIds),
        moment.now,
      )
    const games = node.games.filter(
      ({ id }) =>
        hasGame(match, id) || !matches.some((other) => hasGame(other, id)),
    )
    const followed = followNode(match, { ...node, games }, moment)
    const isNoNews =
      node.teamIds.includes(null) ||
      storedKeys.has(nodeKeyOf(node.nodeId, node.teamIds, true))
    if (!known && followed.state.series.status === 'cancelled' && isNoNews)
      return matches
    return withMatch(
      owner === known ? matches : matches.filter((other) => other !== owner),
      followed,
    )
  }
  return applyEach(wanted, checked, follow, moment)
}
