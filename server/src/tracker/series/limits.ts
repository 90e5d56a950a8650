import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lmt/core/time'

/**
 * Grace times, in good replies of the live feed: twelve a minute at the default period.
 * Counting replies, not time, means that an outage ends nothing.
 */
export const POLLS = {
  /** A game that is missing from a single reply has not left the feed. */
  leftFeed: 2,
  /** A game delivered this lately is still being played. */
  freshDelivery: 12,
  /** A result usually comes this soon after its game has left the feed. */
  result: 12,
  absence: 120,
  /** A start that we could have missed for longer than this is not news. */
  witnessed: 180,
  silence: 1080,
  overdue: 2880,
}

/** Distances between dates. A shorter poll period does not move a schedule, so these never scale. */
export const DATES = {
  /** A smaller change to a start time is noise. */
  drift: 5 * MINUTE_MS,
  leagueDrift: HOUR_MS,
  /** From a lobby opening to the end of its game's opening. */
  opening: 25 * MINUTE_MS,
  /** A game with its draft and the break after it. */
  game: 90 * MINUTE_MS,
  overdue: 4 * HOUR_MS,
  /** No more news is expected of a match after this, and it leaves memory. */
  stale: 12 * HOUR_MS,
  /** How long after and before its scheduled time a match may start. */
  lateStart: DAY_MS,
  earlyStart: 2 * DAY_MS,
  history: 14 * DAY_MS,
}

/** In its first ten minutes a game is still worth an alert, and nobody wins it. */
export const OPENING_SEC = 600

/** A game that stops with neither this clock nor this lead in gold was more likely abandoned than won. */
export const WINNABLE = { clockSec: 1800, lead: 15_000 }

/** Schedules in a row that must lack a match before it is cancelled. */
export const DROPPED_AFTER_SCHEDULES = 2
