// From the game clock that a cast shows to how far behind that cast is.
import { lastStateWhere, type Tape } from '@lmt/core/feed/tape'
import { DELAYED_AFTER_MS } from '@lmt/core/game/clock'
import { LONGEST_CAST_DELAY_MS } from '@lmt/core/model/cast'
import type { MatchState } from '@lmt/core/model/match'
import type { GameHeader } from '@lmt/core/model/series'

/** The feed's last delivery comes a few seconds before a game's end. */
const LAST_DELIVERY_SEC = 10

export type Placing =
  | { is: 'behind' | 'ahead'; ms: number }
  | { is: 'tooFar' }
  /** No game has a running clock yet. */
  | { is: 'noClock' }

/** Seconds, from a clock as people type it: "30:32", "30.32", "30 32", "3032", "-0:45" or "30". */
export function parseClock(text: string): number | null {
  const typed = text.normalize('NFKC').trim()
  const [, sign, minutes, seconds = '0'] =
    /^([-−–]?)\s*(\d{1,3})\s*[:.,\s]\s*([0-5]\d)$/.exec(typed) ??
    /^([-−–]?)(\d{1,2})$/.exec(typed) ??
    /^([-−–]?)(\d{1,3})([0-5]\d)$/.exec(typed) ??
    []
  if (minutes === undefined) return null
  return (sign ? -1 : 1) * (Number(minutes) * 60 + Number(seconds))
}

/** The last time at which a game's clock read this, if the tapes reach back that far. */
function timeOfClock(
  tapes: Tape[],
  game: GameHeader,
  clockSec: number,
): number | null {
  const headerIn = ({ series }: MatchState): GameHeader | undefined =>
    series.games.find(({ id }) => id === game.id)
  // The feed's clock is 0 until the horn, while a cast's counts down to it.
  const isBefore = (state: MatchState): boolean =>
    (headerIn(state)?.clockSec ?? 0) <= Math.max(clockSec, 0)
  const state = tapes
    .map((tape) => lastStateWhere(tape, isBefore))
    .find(Boolean)
  const header = state && headerIn(state)
  return header ? header.updatedAt + (clockSec - header.clockSec) * 1000 : null
}

function placeInGame(
  tapes: Tape[],
  game: GameHeader,
  clockSec: number,
  now: number,
): Placing {
  const beyondSec = clockSec - game.clockSec
  if (game.status === 'finished' && beyondSec > LAST_DELIVERY_SEC)
    return { is: 'tooFar' }
  const isStill =
    game.status === 'live' &&
    (game.stillDeliveries > 0 || now - game.updatedAt > DELAYED_AFTER_MS)
  const time =
    isStill && beyondSec > 0
      ? now + beyondSec * 1000
      : timeOfClock(tapes, game, clockSec)
  if (time === null || Math.abs(now - time) > LONGEST_CAST_DELAY_MS)
    return { is: 'tooFar' }
  return { is: time > now ? 'ahead' : 'behind', ms: Math.abs(now - time) }
}

/** `tapes` is the live tape, then any history before it. The cast may still be in the last game. */
export function placeClock(
  tapes: [Tape, ...Tape[]],
  clockSec: number,
  now: number,
): Placing {
  const { games } = tapes[0].head.series
  const placings = games
    .filter((game) => game.startedAt !== null && game.clockSec > 0)
    .map((game) => placeInGame(tapes, game, clockSec, now))
    .reverse()
  return (
    placings.find(({ is }) => is === 'behind') ??
    placings[0] ?? { is: 'noClock' }
  )
}
