import sortBy from 'lodash/sortBy'
import { POLLS } from '../../tracker/series/limits'
import { awaitedGames } from '../../tracker/series/results'
import { allMatches, trackResults } from '../../tracker/series/tracker'
import { askEach, type Job, type JobOptions } from './job'

const CALLS_A_POLL = 6
/** Once a result is later than usual, each wait for it is a poll longer, up to this. */
const LONGEST_WAIT_POLLS = 60
/** For a game whose winner is known, and which lacks only its sides and kills. */
const DETAIL_TRIES = 3

export function resultsJob({ source, pollMs, isCatchingUp }: JobOptions): Job {
  let asked = new Map<string, { tries: number; nextAt: number }>()
  return {
    name: 'results',
    follows: 'schedules',
    period: 1,
    retry: 1,
    async fetch(tracker, now) {
      const awaited = allMatches(tracker)
        .filter(({ state }) => !isCatchingUp || state.game !== null)
        .sort((a, b) => b.state.series.scheduledAt - a.state.series.scheduledAt)
        .flatMap(awaitedGames)
        .map((game) => ({
          ...game,
          ...(asked.get(game.gameId) ?? { tries: 0, nextAt: now }),
        }))
      asked = new Map(
        awaited.map(({ gameId, tries, nextAt }) => [gameId, { tries, nextAt }]),
      )
      const due = sortBy(
        awaited.filter(
          ({ needsWinner, tries, nextAt }) =>
            nextAt <= now && (needsWinner || tries < DETAIL_TRIES),
        ),
        [({ needsWinner }) => !needsWinner, 'tries'],
      ).slice(0, CALLS_A_POLL)
      if (due.length === 0) return null

      const { answered, failure } = await askEach(due, ({ leagueId, gameId }) =>
        source.result(leagueId, gameId, now),
      )
      const results = new Map(
        answered.flatMap(([{ gameId }, result]) =>
          result ? [[gameId, result]] : [],
        ),
      )
      return {
        failure,
        step: (before, tick) => trackResults(before, results, tick),
        onStored() {
          for (const { gameId, needsWinner, tries } of due) {
            const waitPolls = needsWinner
              ? Math.min(tries - POLLS.result, LONGEST_WAIT_POLLS)
              : LONGEST_WAIT_POLLS
            const counts =
              needsWinner || answered.some(([game]) => game.gameId === gameId)
            asked.set(gameId, {
              tries: tries + Number(counts),
              nextAt: now + waitPolls * pollMs,
            })
          }
        },
      }
    },
  }
}
