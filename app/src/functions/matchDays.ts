import type { MatchView } from '@lmt/core/api/matches'
import { startOfDay } from 'date-fns/startOfDay'
import groupBy from 'lodash/groupBy'
import partition from 'lodash/partition'

export interface MatchDay {
  /** Midnight on the phone's calendar, in ms. */
  day: number
  matches: MatchView[]
}

const dayOf = ({ scheduledAt }: MatchView): number =>
  startOfDay(scheduledAt).getTime()

/** Days, and the matches within them, keep the order that they came in. */
export function matchDays(matches: MatchView[]): MatchDay[] {
  const byDay = groupBy(matches, dayOf)
  return [...new Set(matches.map(dayOf))].map((day) => ({
    day,
    matches: byDay[day]!,
  }))
}

/** For days in calendar order: today and what is to come, then back through the past. */
export function todayFirst(days: MatchDay[], now: number): MatchDay[] {
  const today = startOfDay(now).getTime()
  const [ahead, past] = partition(days, ({ day }) => day >= today)
  return [...ahead, ...past.reverse()]
}
