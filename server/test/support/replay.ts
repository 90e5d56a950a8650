// Plays frames through the game tracker and the codec, with no backend around them.
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import { EMPTY_MATCH, revise, type Revision } from '@lmt/core/feed/fold'
import type { MatchState } from '@lmt/core/model/match'
import type { GameFrame } from '../../src/sources/frames'
import { parseLiveGames } from '../../src/sources/valve/liveGames'
import { advanceGame, type TrackedGame } from '../../src/tracker/game/advance'
import { FEEDS_DIR, readFrames } from './feedPlayer'

export const POLL_MS = 5017
const STARTED_AT = Date.UTC(2026, 7, 13)

export const replyOf = (games: string[]): string =>
  `{"result":{"games":[${games.join()}],"status":200}}`

export const gameFrames = (gameId: string | number): GameFrame[] =>
  readFrames(gameId).flatMap((line) => parseLiveGames(replyOf([line])).frames)

/** Valve's own two replies, 80 s apart. */
export const recordedPolls = (): string[] =>
  [0, 1].map((poll) =>
    gunzipSync(
      readFileSync(join(FEEDS_DIR, `data/recorded/poll-${poll}.json.gz`)),
    ).toString(),
  )

export function trackedIn({ series, game }: MatchState): TrackedGame | null {
  const [header] = series.games
  return header && game ? { header, detail: game } : null
}

/** Each step starts from the decoded fold, as it would after a restart. */
export function revisionsOf(frames: GameFrame[]): Revision[] {
  const revisions: Revision[] = []
  frames.forEach((frame, poll) => {
    const state = revisions.at(-1)?.state ?? EMPTY_MATCH
    const now = STARTED_AT + poll * POLL_MS
    const game = advanceGame(trackedIn(state), frame, {
      now,
      number: 1,
      proNames: new Map(),
    })
    const revision =
      game &&
      revise(
        state,
        {
          series: { ...state.series, games: [game.header] },
          game: game.detail,
        },
        now,
      )
    if (revision) revisions.push(revision)
  })
  return revisions
}

export function track(frames: GameFrame[]): TrackedGame {
  const game = trackedIn(revisionsOf(frames).at(-1)?.state ?? EMPTY_MATCH)
  if (!game) throw new Error('The tracker believed none of the frames')
  return game
}
