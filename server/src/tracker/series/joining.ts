// Which match a game belongs to, when the live feed shows it for the first time.
import minBy from 'lodash/minBy'
import type { GameFrame } from '../../sources/frames'
import { compareGameIds, gamesOf, isReplayedBy } from './games'
import { DATES, POLLS } from './limits'
import {
  sameTeams,
  teamsWithin,
  type Match,
  type Moment,
  type Notes,
  type Wins,
} from './match'
import { isDecided, isOneWinFromDecided, totalOf } from './score'

export const teamsOf = ({ radiant, dire }: GameFrame): Notes['teamIds'] => [
  radiant.id,
  dire.id,
]

export const lobbyWinsOf = ({ radiant, dire }: GameFrame): Wins => ({
  [radiant.id]: radiant.seriesWins,
  [dire.id]: dire.seriesWins,
})

export const couldStartAt = (plannedAt: number, time: number): boolean =>
  plannedAt - DATES.earlyStart <= time && time <= plannedAt + DATES.lateStart

/** An abandoned game can stay in the feed beside the games that followed it. */
export const isLeftover = (frame: GameFrame, ofPair: Match[]): boolean =>
  (frame.scoreboard?.clockSec ?? 0) > 0 &&
  ofPair.some(({ notes }) =>
    notes.games.some(({ id }) => compareGameIds(frame.id, id) < 0),
  )

/** Whether a match that has begun has room for this game, or the teams are starting again. */
function goesOnWith(
  match: Match,
  frame: GameFrame,
  { now, pollMs }: Moment,
): boolean {
  const { notes, state } = match
  const { scoreA, scoreB } = state.series
  const bestOf =
    notes.node?.bestOf ??
    (Math.max(notes.lobbyBestOf ?? 1, frame.bestOf) as GameFrame['bestOf'])
  if (notes.node?.isCompleted || notes.closedBy === 'rematch') return false
  if (isDecided([scoreA, scoreB], bestOf) || now - state.time > DATES.stale)
    return false

  const wins = lobbyWinsOf(frame)
  const last = gamesOf(match).at(-1)
  if (last && totalOf(wins) >= last.header.number)
    return last.header.number < bestOf
  if (isDecided([scoreA, scoreB], state.series.bestOf)) return false
  const hasGoneQuiet =
    notes.closedBy !== null || now - state.time > POLLS.silence * pollMs
  if (hasGoneQuiet && !notes.node?.hasStarted && totalOf(wins) === 0)
    return false
  if (!last || isReplayedBy(last, wins)) return true
  // The schedule would say if its series were over.
  if (notes.node && last.header.winner === null) return true

  const couldHaveEnded =
    last.header.winner === null && isOneWinFromDecided([scoreA, scoreB], bestOf)
  const isScoreReset = totalOf(wins) < totalOf(last.lobbyWins)
  return (
    last.header.number < state.series.bestOf &&
    !(couldHaveEnded && isScoreReset)
  )
}

/** Undefined when the game starts a series that was never scheduled. `matches` are its league's. */
export function matchFor(
  frame: GameFrame,
  matches: Match[],
  moment: Moment,
): Match | undefined {
  const teamIds = teamsOf(frame)
  const isOfPair = ({ notes }: Match): boolean =>
    sameTeams(notes.teamIds, teamIds)
  const waiting = matches.filter(
    ({ notes }) => notes.beganAt === null && !notes.node?.isCompleted,
  )
  const begun = matches
    .filter(
      (match) =>
        match.notes.beganAt !== null &&
        isOfPair(match) &&
        goesOnWith(match, frame, moment),
    )
    .sort(
      (a, b) =>
        Number(a.notes.closedBy !== null) - Number(b.notes.closedBy !== null),
    )

  const isNear = ({ state }: Match): boolean =>
    couldStartAt(state.series.scheduledAt, moment.now)
  const named = [...begun, ...waiting].find(
    (match) =>
      match.notes.node?.nodeId === frame.nodeId &&
      (isOfPair(match) ||
        (teamsWithin(match.notes.teamIds, teamIds) && isNear(match))),
  )
  const distanceOf = ({ state }: Match): number =>
    Math.abs(state.series.scheduledAt - moment.now)
  // A lobby that names some other node is believed, unless this match is due about now.
  const nearest = minBy(
    waiting
      .filter(isOfPair)
      .filter((match) =>
        frame.nodeId === null
          ? isNear(match)
          : distanceOf(match) < DATES.overdue,
      ),
    distanceOf,
  )
  // A host can name the wrong node, but a score above 0-0 shows a series under way.
  const isMidSeries = totalOf(lobbyWinsOf(frame)) > 0
  return (isMidSeries ? (begun[0] ?? named) : (named ?? begun[0])) ?? nearest
}
