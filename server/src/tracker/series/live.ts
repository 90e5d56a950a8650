// What a good reply of the live feed does to one league's matches.
import { PAUSED_AFTER_DELIVERIES } from '@lmt/core/game/clock'
import type { GameFrame } from '../../sources/frames'
import { continueGame, endPlay, startGame, type LiveMoment } from './deliveries'
import { compareGameIds } from './games'
import { isLeftover, lobbyWinsOf, matchFor, teamsOf } from './joining'
import { DATES, OPENING_SEC, POLLS } from './limits'
import {
  blankMatch,
  gameInPlay,
  hasGame,
  isOpen,
  sameTeams,
  watching,
  type Match,
  type Moment,
} from './match'
import { applyEach, withMatch } from './lists'
import { isOneWinFromDecided, totalOf } from './score'

/** Counts a reply that had nothing of this match, and gives up on what has been silent too long. */
function waitFor(
  before: Match,
  inFeed: ReadonlySet<string>,
  moment: Moment,
): Match {
  const { state, watch } = before
  const playing = gameInPlay(before)
  if (!isOpen(before) || (playing && inFeed.has(playing.id))) return before
  const isScheduled = state.series.status === 'scheduled'
  if (isScheduled && moment.now < state.series.scheduledAt) return before

  const match = watching(before, {
    absentPolls: watch.absentPolls + 1,
    quietPolls: watch.quietPolls + 1,
  })
  const { absentPolls, quietPolls } = match.watch
  const isSilent = isScheduled
    ? quietPolls >= POLLS.overdue
    : quietPolls >= POLLS.silence || moment.now - state.time > DATES.stale
  if (isSilent) return endPlay(match, 'silence', moment)
  return playing && absentPolls >= POLLS.absence
    ? endPlay(match, null, moment)
    : match
}

/** Whether its game is well under way and still moving in the feed, and so is neither over nor abandoned. */
function isPlayingOn(match: Match): boolean {
  const { absentPolls, stalledPolls } = match.watch
  const clockSec = gameInPlay(match)?.clockSec ?? 0
  return (
    clockSec >= OPENING_SEC &&
    absentPolls === 0 &&
    stalledPolls < PAUSED_AFTER_DELIVERIES
  )
}

/** Whether a result that could end the match is due any moment. It will tell a rematch from a remake. */
function awaitsVerdict(match: Match, frame: GameFrame): boolean {
  const { absentPolls } = match.watch
  const { scoreA, scoreB, bestOf } = match.state.series
  return (
    (gameInPlay(match)?.clockSec ?? 0) >= OPENING_SEC &&
    absentPolls > 0 &&
    absentPolls < POLLS.result &&
    totalOf(lobbyWinsOf(frame)) === 0 &&
    isOneWinFromDecided([scoreA, scoreB], bestOf)
  )
}

function deliver(
  matches: Match[],
  frame: GameFrame,
  moment: LiveMoment,
): Match[] {
  const ofPair = matches.filter(({ notes }) =>
    sameTeams(notes.teamIds, teamsOf(frame)),
  )
  const owner = ofPair.find((match) => hasGame(match, frame.id))
  if (owner) return withMatch(matches, continueGame(owner, frame, moment))
  const isOfOtherTeams = matches.some((match) => hasGame(match, frame.id))
  if (isOfOtherTeams || isLeftover(frame, ofPair)) return matches

  const joined =
    matchFor(frame, matches, moment) ??
    blankMatch(frame.leagueId, frame.id, moment.now)
  // The next lobby can open while the delayed feed is still playing the game before.
  if (isPlayingOn(joined) || awaitsVerdict(joined, frame)) return matches
  const started = startGame(joined, frame, moment)
  if (!started) return matches
  const superseded = ofPair
    .filter(
      (match) =>
        match.id !== joined.id &&
        match.notes.games.length > 0 &&
        !isPlayingOn(match),
    )
    .filter((match) => isOpen(match) || match.notes.closedBy === 'silence')
    .map((match) => endPlay(match, 'rematch', moment))
  return [...superseded, started].reduce(withMatch, matches)
}

/** `inFeed` has every game id in the reply, also those that could not be read. */
export function trackFrames(
  matches: Match[],
  frames: GameFrame[],
  inFeed: ReadonlySet<string>,
  moment: LiveMoment,
): Match[] {
  return applyEach(
    [...frames].sort((a, b) => compareGameIds(a.id, b.id)),
    matches.map((match) => waitFor(match, inFeed, moment)),
    (sofar, frame) => deliver(sofar, frame, moment),
    moment,
  )
}
