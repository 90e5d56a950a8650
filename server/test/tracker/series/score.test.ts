import { killsOf, sideOfTeam } from '@lmt/core/game/sides'
import { HOUR_MS } from '@lmt/core/time'
import { expect, test } from 'vitest'
import { A, B, frame, League, node, playedNode } from '../../support/league'

test('case 1: a team that wins as Dire and then as Radiant leads 2-0', () => {
  const league = new League().schedule([node()])
  league.play(1, 'dire', { teams: [B, A] }).play(2, 'radiant', { wins: [1, 0] })
  expect(league.summary).toEqual(['finished 2-0'])
  expect(league.match.teamA?.id).toBe(A)
})

test('case 2: kills follow the team, whichever side it has', () => {
  const game = frame(1, { teams: [B, A], clock: 900 })
  game.scoreboard!.radiant.kills = 10
  game.scoreboard!.dire.kills = 25
  const { teamA, games } = new League().schedule([node()]).poll(game).match
  expect(killsOf(games[0]!, sideOfTeam(games[0]!, teamA?.id))).toBe(25)
})

test.each([
  [3, 'live 1-1'],
  [2, 'finished 1-1'],
] as const)('case 3: a best of %i is %s', (bestOf, summary) => {
  const league = new League()
    .play(1, 'radiant', { bestOf })
    .play(2, 'dire', { bestOf, wins: [1, 0] })
  expect(league.summary).toEqual([summary])
})

test('case 4: the schedule outranks the lobby on the best-of, whichever comes first', () => {
  const bo2 = [node({ bestOf: 2 })]
  expect(new League().schedule(bo2).poll(frame(1)).match.bestOf).toBe(2)
  expect(
    new League().poll(frame(1)).schedule(bo2).poll(frame(1)).match.bestOf,
  ).toBe(2)
})

test('case 6: a game missed in an outage counts, and has no stats', () => {
  const league = new League()
    .schedule([node()])
    .play(1, 'radiant')
    .outage(2 * HOUR_MS)
  league.poll(frame(3, { wins: [1, 1], clock: 300 }))
  expect(league.summary).toEqual(['live 1-1'])
  expect(league.numbers).toEqual(['1:1', '3:3'])

  league.schedule([playedNode({ 1: A, 2: B })])
  expect(league.numbers).toEqual(['1:1', '2:2', '3:3'])
  expect(league.match.games.map(({ startedAt }) => startedAt !== null)).toEqual(
    [true, false, true],
  )
})

test('a result outranks the schedule, and the schedule the lobby', () => {
  const league = new League().play(1).poll(frame(2, { wins: [1, 0] }))
  expect(league.summary).toEqual(['live 1-0'])
  league.schedule([node({ hasStarted: true, wins: [0, 1] })])
  expect(league.summary).toEqual(['live 0-1'])
  league.result(1, 'radiant').schedule([playedNode({ 1: B })])
  expect(league.summary).toEqual(['live 1-0'])
})

test('a result adds to the score that the lobby showed', () => {
  expect(new League().play(2, 'radiant', { wins: [1, 0] }).summary).toEqual([
    'finished 2-0',
  ])
})

test('a lobby score that would end the series is a slip', () => {
  const league = new League().poll(frame(1, { wins: [2, 0] }))
  expect([league.summary, league.numbers]).toEqual([['live 0-0'], ['1:1']])
})

test('a forfeit has a score and no games', () => {
  const league = new League()
    .schedule([node()])
    .schedule([node({ wins: [0, 2], isCompleted: true })])
  expect([league.summary, league.numbers, league.store.alerts]).toEqual([
    ['finished 0-2'],
    [],
    [],
  ])
})

test('a schedule that orders the teams the other way round gives each its own wins', () => {
  const league = new League()
    .play(1)
    .schedule([playedNode({ 1: B }, { teamIds: [B, A] })])
  expect([league.match.teamA?.id, league.summary]).toEqual([A, ['live 0-1']])
})

test.each([
  [[1, 0], 1],
  [[1, 1], 2],
  [[2, 1], 3],
  [[3, 1], 5],
] as const)(
  'a finished %j with no stated best-of is a best of %i',
  (wins, bestOf) => {
    const league = new League().schedule([
      node({ bestOf: null, wins: [...wins], isCompleted: true }),
    ])
    expect(league.match.bestOf).toBe(bestOf)
  },
)
