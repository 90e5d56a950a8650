// What one frame of the live feed does to its match.
import { revisionTime } from '@lmt/core/feed/fold'
import type { BestOf } from '@lmt/core/model/series'
import sum from 'lodash/sum'
import type { GameFrame } from '../../sources/frames'
import { advanceGame } from '../game/advance'
import { amend } from './amend'
import { finished, gamesOf } from './games'
import { lobbyWinsOf, teamsOf } from './joining'
import { OPENING_SEC } from './limits'
import { gameInPlay, watching, type Match, type Moment } from './match'
import { bestOfIn, isDecided } from './score'

export interface LiveMoment extends Moment {
  proNames: ReadonlyMap<string, string>
  /** Whether the feed answered shortly before, so that a new game in it has only just begun. */
  wasWatching: boolean
}

/** Ends the game in play with no winner, and closes the match too if given a reason. */
export function endPlay(
  match: Match,
  closedBy: Match['notes']['closedBy'],
  moment: Moment,
): Match {
  const time = revisionTime(match.state, moment.now)
  const games = gamesOf(match).map((game) => finished(game, time))
  return amend(match, { games, closedBy }, moment)
}

function teamIdsWith(
  frame: GameFrame,
  { notes }: Match,
): Match['notes']['teamIds'] {
  const [radiant, dire] = teamsOf(frame)
  const [a, b] = notes.teamIds
  return a === dire || b === radiant ? [dire, radiant] : [radiant, dire]
}

function leastNumberOf(
  { radiant, dire }: GameFrame,
  { node }: Match['notes'],
  bestOf: BestOf,
): number {
  const inLobby: [number, number] = [radiant.seriesWins, dire.seriesWins]
  const scores = [inLobby, node?.wins ?? inLobby].filter(
    (score) => !isDecided(score, bestOf),
  )
  return Math.max(0, ...scores.map(sum)) + 1
}

/** Adds a game that is new to the feed. Null if its first frame is junk. */
export function startGame(
  before: Match,
  frame: GameFrame,
  moment: LiveMoment,
): Match | null {
  // The earlier game ends in a revision of its own, while it is still the one with stats.
  const match = gameInPlay(before) ? endPlay(before, null, moment) : before
  const { notes, state } = match
  const lobbyBestOf = Math.max(notes.lobbyBestOf ?? 1, frame.bestOf) as BestOf
  const number = leastNumberOf(
    frame,
    notes,
    bestOfIn({ ...notes, lobbyBestOf }),
  )
  const now = revisionTime(state, moment.now)
  const tracked = advanceGame(null, frame, {
    now,
    number,
    proNames: moment.proNames,
  })
  if (!tracked) return null

  const { header, detail } = tracked
  const started = amend(
    match,
    {
      games: [
        ...gamesOf(match),
        {
          id: frame.id,
          header,
          lobbyWins: lobbyWinsOf(frame),
          leastNumber: number,
          result: 'awaited',
        },
      ],
      detail,
      teamIds: teamIdsWith(frame, match),
      link: { ...notes.link, nodeId: notes.link.nodeId ?? frame.nodeId },
      lobbyBestOf,
      beganAt: notes.beganAt ?? moment.now,
      closedBy: null,
      wasAwaited: notes.node !== null && moment.wasWatching,
      isFreshStart: header.clockSec < OPENING_SEC,
    },
    moment,
  )
  return watching(started, {
    absentPolls: 0,
    stalledPolls: 0,
    quietPolls: 0,
    seenAt: moment.now,
  })
}

/** Moves on a game that the match has. One that was only given up for absent comes back to life. */
export function continueGame(
  before: Match,
  frame: GameFrame,
  moment: LiveMoment,
): Match {
  const match = watching(before, { seenAt: moment.now })
  const { notes, state, watch } = match
  const games = gamesOf(match)
  const last = games.at(-1)
  if (last?.id !== frame.id || state.game?.id !== frame.id) return match
  const isOver =
    last.header.winner !== null ||
    last.result !== 'awaited' ||
    notes.closedBy === 'rematch' ||
    notes.node?.isCompleted
  if (last.header.status === 'finished' && isOver) return match

  const { number, status, clockSec } = last.header
  const resumed =
    status !== 'finished' ? status : clockSec > 0 ? 'live' : 'draft'
  const tracked = advanceGame(
    {
      header: { ...last.header, status: resumed, endedAt: null },
      detail: state.game,
    },
    frame,
    { now: revisionTime(state, moment.now), number, proNames: moment.proNames },
  )
  const hasMoved = tracked !== null && tracked.header.clockSec !== clockSec
  const present = watching(match, {
    absentPolls: 0,
    quietPolls: 0,
    stalledPolls: hasMoved ? 0 : watch.stalledPolls + 1,
  })
  if (!tracked) return present
  return amend(
    present,
    {
      games: [...games.slice(0, -1), { ...last, header: tracked.header }],
      detail: tracked.detail,
      closedBy: null,
    },
    moment,
  )
}
