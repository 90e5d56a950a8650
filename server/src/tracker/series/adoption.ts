// Finding the schedule's node for a match that the live feed showed first.
import minBy from 'lodash/minBy'
import type { ScheduleNode } from '../../sources/source'
import { compareGameIds } from './games'
import { couldStartAt } from './joining'
import { DATES } from './limits'
import {
  gameInPlay,
  hasGame,
  isOpen,
  sameTeams,
  teamsWithin,
  type Match,
} from './match'

const CERTAIN = -2
const LINKED = -1

/** Whether a series that ended without any of this match's games may be this match all the same. */
function couldHaveEnded({ games }: ScheduleNode, match: Match): boolean {
  const last = games.at(-1)
  if (!last) return !gameInPlay(match)
  // All that we saw of it was a start that was then remade.
  return match.state.series.games.every(
    ({ id, winner }) => winner === null && compareGameIds(id, last.id) < 0,
  )
}

/** How ill a node fits a match: the lower, the better. Undefined when it is another series. */
function misfit(node: ScheduleNode, match: Match): number | undefined {
  const { teamIds, link, beganAt } = match.notes
  if (beganAt === null || !teamsWithin(node.teamIds, teamIds)) return undefined
  const isOfPair = sameTeams(node.teamIds, teamIds)
  if (node.games.some(({ id }) => hasGame(match, id))) return CERTAIN
  if (node.isCompleted && !couldHaveEnded(node, match)) return undefined

  const time = node.startedAt ?? node.scheduledAt
  const isNear = time === null || couldStartAt(time, beganAt)
  const isLinked =
    node.nodeId === link.nodeId ||
    (node.seriesId !== null && node.seriesId === link.seriesId)
  if (isLinked && (isNear || (isOfPair && !node.isCompleted))) return LINKED
  if (!isOfPair || !isNear) return undefined
  if (time === null)
    return isOpen(match) && !node.isCompleted
      ? Number.MAX_SAFE_INTEGER
      : undefined
  const isTheirNextSeries = !isOpen(match) && time > beganAt + DATES.opening
  const distance = Math.abs(time - beganAt)
  const isLinkedElsewhere = link.nodeId !== null && distance >= DATES.overdue
  return isTheirNextSeries || isLinkedElsewhere ? undefined : distance
}

/** Pairs matches that have no node with nodes that have no match under way, the best fits first. */
export function adoptions(
  orphans: Match[],
  nodes: ScheduleNode[],
): Map<string, Match> {
  let pairs = orphans.flatMap((match) =>
    nodes
      .map((node) => ({ match, node, misfit: misfit(node, match) }))
      .filter((pair) => pair.misfit !== undefined),
  )
  const byNodeId = new Map<string, Match>()
  while (pairs.length > 0) {
    const best = minBy(pairs, 'misfit') as (typeof pairs)[number]
    byNodeId.set(best.node.nodeId, best.match)
    pairs = pairs.filter(
      ({ match, node }) => match !== best.match && node !== best.node,
    )
  }
  return byNodeId
}
