import type { Revision } from '@lmt/core/feed/fold'
import type { MatchState } from '@lmt/core/model/match'
import type { LeagueInfo, TeamInfo } from '../sources/source'

/** `Notes` is what the tracker must remember beyond the fold, as plain JSON. */
export interface StoredMatch<Notes> {
  state: MatchState
  notes: Notes
}

export interface MatchChange<Notes> extends StoredMatch<Notes> {
  /** Oldest first; empty when only the notes changed. */
  revisions: Revision[]
  /** Names the schedule's node within its league, once the match has one. */
  nodeKey: string | null
  /** Whether this change makes the match live, and its followers are to be told. */
  alerts: boolean
}

export interface Changes<Notes> {
  teams: TeamInfo[]
  leagues: LeagueInfo[]
  matches: MatchChange<Notes>[]
  /** Placeholders whose node turned out to be a match that we already had. */
  removedMatchIds: string[]
}

/** What ingestion needs of the database. */
export interface IngestStore<Notes> {
  /** Matches that are scheduled or live, or that changed after `since`. */
  loadMatches(since: number): Promise<StoredMatch<Notes>[]>
  loadTeams(): Promise<TeamInfo[]>
  loadLeagues(): Promise<LeagueInfo[]>
  /** The node keys of every stored match of these leagues, by league id. */
  loadNodeKeys(leagueIds: string[]): Promise<Map<string, Set<string>>>
  /** One transaction. When it resolves, this backend serves the changes. */
  commit(changes: Changes<Notes>): Promise<void>
}
