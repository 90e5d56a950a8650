import type { MatchStatus, Tier } from '@lmt/core/model/series'

interface TeamRow {
  id: string
  name: string
  tag: string
  region: string
  logo_source: string
  /** `searchKey` of the name, and of the tag. */
  search_key: string
  tag_key: string
}

interface LeagueRow {
  id: string
  name: string
  tier: Tier
  is_championship: boolean
  starts_at: Date
  ends_at: Date
  last_active_at: Date
  search_key: string
}

interface MatchRow {
  id: string
  league_id: string
  team_a_id: string | null
  team_b_id: string | null
  status: MatchStatus
  scheduled_at: Date
  /** The number and time of the newest revision. */
  seq: number
  changed_at: Date
  node_key: string | null
  /** Read it with `unpackSeries`. */
  series: Uint8Array
  /** JSON in a text column, since jsonb refuses an escaped NUL. */
  notes: string
  /** Whether there are revisions left to prune. */
  has_rewind: boolean
}

interface GameRow {
  id: string
  match_id: string
  /** The game's last detail, once another game has taken its place in the match's state. */
  fold: Uint8Array | null
}

interface RevisionRow {
  match_id: string
  seq: number
  time: Date
  format: number
  bytes: Uint8Array
}

/** A checkpoint: the whole state at one revision. */
interface FoldRow {
  match_id: string
  seq: number
  time: Date
  game_id: string | null
  clock_sec: number | null
  state: Uint8Array
}

interface CastsRow {
  match_id: string
  casts: Uint8Array
  saved_at: Date
}

export type Tables = {
  teams: TeamRow
  leagues: LeagueRow
  matches: MatchRow
  games: GameRow
  revisions: RevisionRow
  folds: FoldRow
  casts: CastsRow
  alert_outbox: { match_id: string; live_at: Date }
  /** One row. Each new leader raises the term, which shuts out the one before. */
  leadership: { term: number }
}
