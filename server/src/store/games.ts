import { gameShape } from '@lmt/core/feed/format'
import { decodeMessage } from '@lmt/core/feed/messages'
import type { GameDetail } from '@lmt/core/model/game'
import type { MatchState } from '@lmt/core/model/match'
import type { GameHeader, Series } from '@lmt/core/model/series'
import type { Db } from './database'

/** The header always comes from the series, so a winner named late shows on an old game too. */
export interface Game {
  series: Series
  header: GameHeader
  /** Null when only its result is known. */
  detail: GameDetail | null
}

export interface StoredGame {
  matchId: string
  /** Null until another game has taken its place in the match's state. */
  detail: GameDetail | null
}

/** Null when the match has no such game, as after a remake. */
export function gameIn(
  { series, game }: MatchState,
  id: string | undefined,
  storedDetail: GameDetail | null = null,
): Game | null {
  const header = series.games.find((candidate) => candidate.id === id)
  if (!header) return null
  return { series, header, detail: game?.id === id ? game : storedDetail }
}

export const currentGame = (state: MatchState): Game | null =>
  gameIn(state, state.game?.id)

export async function readGame(
  db: Db,
  id: string,
): Promise<StoredGame | undefined> {
  const row = await db
    .selectFrom('games')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst()
  return (
    row && {
      matchId: row.match_id,
      detail: row.fold && decodeMessage(gameShape, row.fold),
    }
  )
}
