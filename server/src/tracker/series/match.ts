import { EMPTY_MATCH, type Revision } from '@lmt/core/feed/fold'
import type { MatchState } from '@lmt/core/model/match'
import type { BestOf, GameHeader } from '@lmt/core/model/series'
import { shortHash } from '../../shortHash'
import type { ScheduleNode } from '../../sources/source'
import type { Registry } from './registry'

/** By team id, since sides swap and sources order the teams as they please. */
export type Wins = Record<string, number>

export interface GameNotes {
  id: string
  /** The series score that its lobby showed. Null for a game that was never in the feed. */
  lobbyWins: Wins | null
  /** Its number, going by the score when it began. */
  leastNumber: number
  result: 'awaited' | 'scored' | 'unscored'
}

/** What the sources have said of a match. Its score and status are worked out from this. */
export interface Notes {
  leagueId: string
  teamIds: [string | null, string | null]
  node: ScheduleNode | null
  /** What the live feed says the match's node and series are. */
  link: { nodeId: string | null; seriesId: string | null }
  lobbyBestOf: BestOf | null
  /** In the order played, remade ones too. */
  games: GameNotes[]
  /** Kept out of the series, but a late result can bring one back. */
  remade: GameHeader[]
  beganAt: number | null
  /** Why the match closed without a deciding score. */
  closedBy: 'silence' | 'dropped' | 'rematch' | null
}

/** Never stored: after a restart the counts begin again, which only lengthens a grace time. */
export interface Watch {
  /** Good replies in a row without the latest game. */
  absentPolls: number
  /** Deliveries in a row with the same clock. */
  stalledPolls: number
  /** Good replies since the last game or news, or since a scheduled match fell due. */
  quietPolls: number
  missedSchedules: number
  /** When any of its games was last in the feed, even a finished one. */
  seenAt: number
}

export interface Match {
  id: string
  state: MatchState
  notes: Notes
  watch: Watch
  /** Null when the store has it all. */
  unsaved: { revisions: Revision[]; alerts: boolean } | null
}

/** What every rule may consult. */
export interface Moment {
  now: number
  pollMs: number
  registry: Registry
  /** Told of a game or node that could not be tracked. The others carry on. */
  onFault(error: Error): void
}

export const FRESH_WATCH: Watch = {
  absentPolls: 0,
  stalledPolls: 0,
  quietPolls: 0,
  missedSchedules: 0,
  seenAt: 0,
}

/** `origin` is the node or game that it is first known by. It has no revision until it is amended. */
export function blankMatch(
  leagueId: string,
  origin: string,
  now: number,
): Match {
  const digest = shortHash(`${leagueId}/${origin}/${now}`, 12)
  return {
    id: parseInt(digest, 16).toString(36).padStart(10, '0'),
    state: EMPTY_MATCH,
    notes: {
      leagueId,
      teamIds: [null, null],
      node: null,
      link: { nodeId: null, seriesId: null },
      lobbyBestOf: null,
      games: [],
      remade: [],
      beganAt: null,
      closedBy: null,
    },
    watch: FRESH_WATCH,
    unsaved: null,
  }
}

export const watching = (match: Match, counts: Partial<Watch>): Match => ({
  ...match,
  watch: { ...match.watch, ...counts },
})

export const isOpen = ({ state }: Match): boolean =>
  state.series.status === 'scheduled' || state.series.status === 'live'

export const hasGame = ({ notes }: Match, gameId: string): boolean =>
  notes.games.some(({ id }) => id === gameId)

/** Only the latest game of a match can be unfinished. */
export const gameInPlay = ({ state }: Match): GameHeader | undefined =>
  state.series.games.find(({ status }) => status !== 'finished')

/** Whether every team that the first pair names is in the second. */
export const teamsWithin = (
  some: Notes['teamIds'],
  all: Notes['teamIds'],
): boolean => some.every((id) => id === null || all.includes(id))

export const sameTeams = (a: Notes['teamIds'], b: Notes['teamIds']): boolean =>
  !a.includes(null) && teamsWithin(a, b)
