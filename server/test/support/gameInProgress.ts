// A real game that the backend has followed from its draft, with its revisions at their true spacing.
import range from 'lodash/range'
import type { Settings } from '../../src/runtime/settings'
import type { MatchSource } from '../../src/sources/source'
import { createValveSource } from '../../src/sources/valve'
import type { FeedPlayer } from './feedPlayer'
import { POLL_MS } from './replay'

const LOBBY_OPENS_SEC = -899

export interface Progress {
  game: number
  /** Seconds from the horn that the game has reached now. */
  clock: number
  /** Where the backend began to follow it. */
  from?: number
}

export function gameInProgress(
  player: FeedPlayer,
  settings: Settings,
  { game, clock, from = LOBBY_OPENS_SEC }: Progress,
): MatchSource {
  const valve = createValveSource(settings)
  const hornAt = Date.now() - clock * 1000
  const moveTo = (now: number) =>
    player.clock({ game, clock: (now - hornAt) / 1000, speed: 0 })
  moveTo(hornAt + from * 1000)
  return {
    ...valve,
    backlog: (now) => range(hornAt + from * 1000, now, POLL_MS),
    liveGames(now) {
      moveTo(now)
      return valve.liveGames(now)
    },
  }
}
