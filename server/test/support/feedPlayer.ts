import { existsSync, readFileSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { pathToFileURL } from 'node:url'
import { gunzipSync } from 'node:zlib'
import type { Truth } from './truth'

/** Recorded games and the player that serves them. They are not part of this repository. */
export const FEEDS_DIR =
  process.env.FEEDS_DIR ??
  resolve(import.meta.dirname, '../../../../shared/feeds')

const PLAYER_PATH = join(FEEDS_DIR, 'play.mjs')

export const hasFeeds = existsSync(PLAYER_PATH)

export const FEEDS_NEED = 'the recorded games (set FEEDS_DIR)'

export const FEED_GAME_IDS = [
  '8943202720',
  '8943235603',
  '8943357930',
  '8944752572',
  '8944819470',
]

export interface FeedClock {
  game?: string | number
  /** Seconds from the horn, pauses included. */
  clock?: number
  speed?: number
  /** Each live request moves on one frame. */
  step?: boolean
}

export interface FeedOptions extends FeedClock {
  /** Two raw polls of 40 games, in place of the tournament. */
  recorded?: boolean
}

export interface FeedPlayer {
  url: string
  /** The settings that point a backend at this player. */
  env: Record<string, string>
  /** How often each route was asked. */
  requests: Record<string, number>
  clock(clock: FeedClock): void
  /** Null brings back the built-in streams. */
  streams(streams: Record<string, unknown>[] | null): void
  /** A route alone clears its override. */
  override(reply: {
    route: string
    status?: number
    body?: unknown
    headers?: Record<string, string>
    delayMs?: number
  }): void
  close(): Promise<void>
}

export async function startFeedPlayer(
  options: FeedOptions = {},
): Promise<FeedPlayer> {
  const { startPlayer } = await import(pathToFileURL(PLAYER_PATH).href)
  return startPlayer(options)
}

/** One game's entry in the live feed, as text, for each poll in turn. */
export function readFrames(gameId: string | number): string[] {
  const path = join(FEEDS_DIR, `data/games/${gameId}.ndjson.gz`)
  return gunzipSync(readFileSync(path)).toString().trimEnd().split('\n')
}

export function readTruth(gameId: string | number): Truth {
  const path = join(FEEDS_DIR, `data/truth/${gameId}.json`)
  return JSON.parse(readFileSync(path, 'utf8'))
}
