import type { MatchView } from '@lmt/core/api/matches'
import { matchDays, todayFirst } from './matchDays'

const at = (day: number, hour: number, minute = 0) =>
  ({
    id: `${day}@${hour}`,
    scheduledAt: new Date(2026, 5, day, hour, minute).toISOString(),
  }) as MatchView

const ids = (days: ReturnType<typeof matchDays>) =>
  days.map(({ matches }) => matches.map(({ id }) => id))

test('days break at local midnight, and keep the order of their matches', () => {
  const newestFirst = [at(12, 9), at(12, 0), at(11, 23, 59)]
  expect(ids(matchDays(newestFirst))).toEqual([['12@9', '12@0'], ['11@23']])
})

test('an event starts at today, runs to its end, and then goes back through its past', () => {
  const days = matchDays([10, 11, 12, 13, 14].map((day) => at(day, 8)))
  const evening = new Date(2026, 5, 12, 22).getTime()
  expect(ids(todayFirst(days, evening)).flat()).toEqual([
    '12@8',
    '13@8',
    '14@8',
    '11@8',
    '10@8',
  ])
})
