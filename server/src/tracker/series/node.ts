// What one node of a schedule does to its match.
import { revisionTime } from '@lmt/core/feed/fold'
import isEqual from 'lodash/isEqual'
import sum from 'lodash/sum'
import type { ScheduleNode } from '../../sources/source'
import { amend } from './amend'
import { finished, gamesOf } from './games'
import { DATES } from './limits'
import { inStepWithFeed, withListedGames } from './listedGames'
import { isOpen, watching, type Match, type Moment, type Notes } from './match'

export interface ScheduleMoment extends Moment {
  /** Whether this league's schedule was read shortly before, so that a start in it is new. */
  wasWatching: boolean
}

const playedIn = ({ wins, games }: ScheduleNode): number =>
  Math.max(sum(wins), games.length)

export const hasBegun = (node: ScheduleNode): boolean =>
  !node.teamIds.includes(null) && (node.hasStarted || playedIn(node) > 0)

/** Whether its start, or its next result, should have come long ago. */
function isOverdue(node: ScheduleNode, now: number): boolean {
  const time = node.startedAt ?? node.scheduledAt ?? now
  return now - time - playedIn(node) * DATES.game > DATES.overdue
}

const steady = (before: number | null, after: number | null): number | null =>
  after === null || (before !== null && Math.abs(after - before) < DATES.drift)
    ? before
    : after

/** The node less its noise: dates that wander, a reply that is out of date, a result that is early. */
function believed(
  node: ScheduleNode,
  match: Match,
  moment: Moment,
): ScheduleNode {
  const before = match.notes.node
  if (
    before &&
    (node.games.length < before.games.length ||
      (hasBegun(before) && !hasBegun(node)))
  )
    return before
  const told = inStepWithFeed(node, match, moment)
  if (!before) return told
  const { scheduledAt, startedAt } = before
  if (match.state.series.status === 'finished')
    return { ...told, scheduledAt, startedAt }
  return {
    ...told,
    scheduledAt: steady(scheduledAt, told.scheduledAt),
    startedAt: steady(startedAt, told.startedAt),
  }
}

/** News of play reopens a match that had closed for want of it, and so does a new date. */
function closureAfter(
  node: ScheduleNode,
  { notes, state }: Match,
  now: number,
): Notes['closedBy'] {
  if (notes.closedBy === 'rematch') return 'rematch'
  if (node.isCompleted) return null
  if (notes.beganAt !== null) {
    const isNews =
      playedIn(node) >
      Math.max(
        state.series.scoreA + state.series.scoreB,
        notes.node ? playedIn(notes.node) : 0,
      )
    return isNews || notes.closedBy === 'dropped' ? null : notes.closedBy
  }
  if (notes.node && hasBegun(node)) return null
  if (isOverdue(node, now)) return 'silence'
  const isStillDue =
    notes.closedBy === 'silence' && (node.scheduledAt ?? now) <= now
  return isStillDue ? 'silence' : null
}

export function followNode(
  match: Match,
  reported: ScheduleNode,
  moment: ScheduleMoment,
): Match {
  const { notes, state, watch } = match
  const { now } = moment
  const node = believed(reported, match, moment)
  const closedBy = closureAfter(node, match, now)
  if (isEqual(node, notes.node) && closedBy === notes.closedBy)
    return watch.missedSchedules === 0
      ? match
      : watching(match, { missedSchedules: 0 })

  const teamIds = notes.beganAt === null ? node.teamIds : notes.teamIds
  const time = revisionTime(state, now)
  const known = gamesOf(match)
  const games = hasBegun(node)
    ? withListedGames(known, node.games, teamIds[0] as string, time)
    : known
  const startedAt = Math.min(now, node.startedAt ?? node.scheduledAt ?? now)
  const amended = amend(
    match,
    {
      node,
      teamIds,
      closedBy,
      games: node.isCompleted
        ? games.map((game) => finished(game, time))
        : games,
      beganAt: notes.beganAt ?? (hasBegun(node) ? startedAt : null),
      wasAwaited: notes.node !== null && moment.wasWatching,
      isFreshStart: now - startedAt < DATES.opening,
    },
    moment,
  )
  const isNews =
    !isOpen(match) ||
    amended.state.series.status !== state.series.status ||
    playedIn(node) > (notes.node ? playedIn(notes.node) : 0) ||
    (amended.notes.beganAt === null && (node.scheduledAt ?? now) > now)
  return watching(amended, {
    missedSchedules: 0,
    quietPolls: isNews ? 0 : watch.quietPolls,
  })
}
