import chunk from 'lodash/chunk'
import sortBy from 'lodash/sortBy'
import { DATES } from '../../tracker/series/limits'
import { isOpen, type Match } from '../../tracker/series/match'
import { featuredIdIn, isActive } from '../../tracker/series/registry'
import { trackSchedule, type Tracker } from '../../tracker/series/tracker'
import { askEach, type Job, type JobOptions } from './job'

const BUSY_POLLS = 12
const QUIET_POLLS = 120
const LEAGUES_A_CALL = 10
const CALLS_A_POLL = 6

const isBusy = (match: Match, now: number): boolean =>
  isOpen(match) &&
  (match.state.series.scheduledAt - now < DATES.overdue ||
    match.watch.missedSchedules > 0)

/** The leagues whose schedules are read, each with its period. */
function periodsOf(
  { matches, registry }: Tracker,
  now: number,
): Map<string, number> {
  const periods = new Map<string, number>()
  for (const league of registry.leagues.values())
    if (league.tier !== 'amateur' && isActive(league, now))
      periods.set(league.id, QUIET_POLLS)
  for (const [id, list] of matches)
    periods.set(
      id,
      list.some((match) => isBusy(match, now)) ? BUSY_POLLS : QUIET_POLLS,
    )
  const featuredId = featuredIdIn(registry, now)
  if (featuredId) periods.set(featuredId, BUSY_POLLS)
  // When one call covers them all, the quiet ones cost nothing more.
  if (periods.size <= LEAGUES_A_CALL)
    for (const id of periods.keys()) periods.set(id, BUSY_POLLS)
  return periods
}

export function schedulesJob({ source, store, pollMs }: JobOptions): Job {
  const askedAt = new Map<string, number>()
  // A league whose reply failed is asked for by itself, so that it cannot fail others again.
  const suspects = new Set<string>()
  return {
    name: 'schedules',
    follows: 'leagues',
    period: 1,
    retry: 1,
    async fetch(tracker, now) {
      const periods = periodsOf(tracker, now)
      for (const id of askedAt.keys()) {
        if (periods.has(id)) continue
        askedAt.delete(id)
        suspects.delete(id)
      }
      const dueAt = (id: string): number =>
        (askedAt.get(id) ?? 0) +
        (suspects.has(id) ? BUSY_POLLS : (periods.get(id) as number)) * pollMs
      const due = sortBy(
        [...periods.keys()].filter((id) => dueAt(id) <= now),
        dueAt,
      )
      const batches = [
        ...chunk(
          due.filter((id) => !suspects.has(id)),
          LEAGUES_A_CALL,
        ),
        ...chunk(
          due.filter((id) => suspects.has(id)),
          1,
        ),
      ].slice(0, CALLS_A_POLL)
      if (batches.length === 0) return null

      const { answered, failure } = await askEach(batches, (ids) =>
        source.schedules(ids, now),
      )
      const answeredIds = answered.flatMap(([ids]) => ids)
      const schedules = answered.flatMap(([, found]) => found)
      const keys = await store.loadNodeKeys(answeredIds)
      return {
        failure,
        step: (before, tick) =>
          schedules.reduce(
            (sofar, schedule) =>
              trackSchedule(
                sofar,
                schedule,
                keys.get(schedule.league.id) ?? new Set(),
                tick,
              ),
            before,
          ),
        onStored() {
          for (const id of batches.flat()) {
            askedAt.set(id, now)
            if (answeredIds.includes(id)) suspects.delete(id)
            else suspects.add(id)
          }
        },
      }
    },
  }
}
