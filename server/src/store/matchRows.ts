import {
  FORMAT_VERSION,
  gameShape,
  matchShape,
  seriesShape,
} from '@lmt/core/feed/format'
import { encodeMessage } from '@lmt/core/feed/messages'
import type { MatchState } from '@lmt/core/model/match'
import type { MatchChange } from '../ingest/storage'
import { currentGame } from './games'
import type { Tables } from './tables'

/** Ten minutes of a running game. It bounds what a restart or a rewind has to fold. */
export const CHECKPOINT_EVERY = 120

/** What one match's change adds to each table. */
export interface MatchRows {
  match: Tables['matches']
  revisions: Tables['revisions'][]
  folds: Tables['folds'][]
  newGames: Omit<Tables['games'], 'fold'>[]
  /** Games whose detail has just left the state, to be kept for good. */
  replacedGames: Tables['games'][]
}

export const isOver = ({ series }: MatchState): boolean =>
  series.status === 'finished' || series.status === 'cancelled'

/** A match that is over always ends on a checkpoint, which outlives its revisions. */
const isCheckpoint = (before: MatchState, state: MatchState): boolean =>
  state.seq === 1 ||
  state.seq % CHECKPOINT_EVERY === 0 ||
  isOver(state) ||
  state.game?.id !== before.game?.id ||
  (currentGame(state)?.header.status === 'finished' &&
    currentGame(before)?.header.status !== 'finished')

function matchRow({
  state,
  notes,
  nodeKey,
}: MatchChange<unknown>): Tables['matches'] {
  const { series } = state
  return {
    id: series.id,
    league_id: series.league.id,
    team_a_id: series.teamA?.id ?? null,
    team_b_id: series.teamB?.id ?? null,
    status: series.status,
    scheduled_at: new Date(series.scheduledAt),
    seq: state.seq,
    changed_at: new Date(state.time),
    node_key: nodeKey,
    series: encodeMessage(seriesShape, series),
    notes: JSON.stringify(notes),
    has_rewind: true,
  }
}

/** `stored` is the match before the change. */
export function rowsOf(
  change: MatchChange<unknown>,
  stored: MatchState,
): MatchRows {
  const match_id = change.state.series.id
  const known = new Set(stored.series.games.map(({ id }) => id))
  const rows: MatchRows = {
    match: matchRow(change),
    revisions: [],
    folds: [],
    newGames: change.state.series.games
      .filter(({ id }) => !known.has(id))
      .map(({ id }) => ({ id, match_id })),
    replacedGames: [],
  }
  let before = stored
  for (const { bytes, state } of change.revisions) {
    const key = { match_id, seq: state.seq, time: new Date(state.time) }
    rows.revisions.push({ ...key, format: FORMAT_VERSION, bytes })
    if (isCheckpoint(before, state)) {
      rows.folds.push({
        ...key,
        game_id: state.game?.id ?? null,
        clock_sec: currentGame(state)?.header.clockSec ?? null,
        state: encodeMessage(matchShape, state),
      })
    }
    if (before.game && before.game.id !== state.game?.id) {
      const fold = encodeMessage(gameShape, before.game)
      rows.replacedGames.push({ id: before.game.id, match_id, fold })
    }
    before = state
  }
  return rows
}
