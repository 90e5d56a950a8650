import sortBy from 'lodash/sortBy'
import { allMatches, trackTeams } from '../../tracker/series/tracker'
import { askEach, type Job, type JobOptions } from './job'
import { DAILY } from './periodic'

const CALLS_A_POLL = 8
/** An empty answer may be the route failing, so it is not trusted for a whole day. */
const UNANSWERED_POLLS = 120

/** Reads the page of each team that has a match in memory, those that are playing first. */
export function teamsJob({ source, pollMs }: JobOptions): Job {
  const dueAt = new Map<string, number>()
  return {
    name: 'teams',
    follows: 'schedules',
    period: 1,
    retry: 6,
    async fetch(tracker, now) {
      for (const [id, time] of dueAt) if (time <= now) dueAt.delete(id)
      const teamIds = sortBy(
        allMatches(tracker),
        ({ state }) => state.series.status !== 'live',
      ).flatMap(({ notes }) => notes.teamIds.filter((id) => id !== null))
      const due = [...new Set(teamIds)]
        .filter((id) => !dueAt.has(id))
        .slice(0, CALLS_A_POLL)
      if (due.length === 0) return null

      const { answered, failure } = await askEach(due, (id) => source.team(id))
      const teams = answered.flatMap(([, team]) => team ?? [])
      return {
        failure,
        step: (before, tick) => trackTeams(before, teams, tick),
        onStored() {
          for (const id of due)
            dueAt.set(
              id,
              now +
                (teams.some((team) => team.id === id)
                  ? DAILY
                  : UNANSWERED_POLLS) *
                  pollMs,
            )
        },
      }
    },
  }
}
