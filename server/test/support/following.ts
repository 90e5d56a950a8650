import type { GameView } from '@lmt/core/api/game'
import type { MatchView } from '@lmt/core/api/matches'
import { sql } from 'kysely'
import type { Logger } from 'pino'
import { expect, onTestFinished } from 'vitest'
import { startTestBackend } from './backend'
import {
  startFeedPlayer,
  type FeedOptions,
  type FeedPlayer,
} from './feedPlayer'

/** Thousands of polls, on a busy machine. */
export const WHOLE_GAMES_MS = 300_000

export const eventually = <T>(read: () => T) =>
  expect.poll(read, { timeout: WHOLE_GAMES_MS, interval: 25 })

interface Options {
  env?: Record<string, string>
  log?: Logger
  /** In force before the backend's first call. */
  overrides?: Parameters<FeedPlayer['override']>[0][]
}

/** A backend that polls the feed player very fast. Both stop with the test. */
export async function followPlayer(
  feed: FeedOptions,
  { env, log, overrides = [] }: Options = {},
) {
  const player = await startFeedPlayer(feed)
  for (const override of overrides) player.override(override)
  const { STEAM_API_KEY, STEAM_API_URL, DOTA_WEB_API_URL } = player.env
  const backend = await startTestBackend({
    env: {
      STEAM_API_KEY,
      STEAM_API_URL,
      DOTA_WEB_API_URL,
      SOURCE_POLL_MS: '5',
      ...env,
    },
    log,
  })
  onTestFinished(async () => {
    await backend.stop()
    await player.close()
  })

  const rowsOf = async (table: string) =>
    (
      await sql`select * from ${sql.table(table)} order by 1, 2`.execute(
        backend.context.db,
      )
    ).rows
  const gameOf = (gameId: string) => backend.json<GameView>(`/games/${gameId}`)
  const matchOf = async (gameId: string) =>
    backend.json<MatchView>(`/matches/${(await gameOf(gameId)).matchId}`)
  return {
    player,
    backend,
    gameOf,
    matchOf,
    storedRows: () =>
      Promise.all(['matches', 'revisions', 'teams', 'leagues'].map(rowsOf)),
    alertedIds: async () =>
      (await rowsOf('alert_outbox')).map(
        (row) => (row as { match_id: string }).match_id,
      ),
    /** The game's match each time that it was read, up to the first time that it passes the test. */
    async sightingsOf(gameId: string, isLast: (match: MatchView) => boolean) {
      const seen: MatchView[] = []
      await eventually(async () =>
        isLast(seen[seen.push(await matchOf(gameId)) - 1]!),
      ).toBe(true)
      return seen
    },
  }
}
