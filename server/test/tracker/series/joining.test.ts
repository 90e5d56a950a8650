import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lmt/core/time'
import { expect, test } from 'vitest'
import { trackLinks } from '../../../src/tracker/series/tracker'
import {
  A,
  B,
  C,
  frame,
  League,
  node,
  playedNode,
  START,
} from '../../support/league'

test('case 5: games with different series ids, or none, are one match with one alert', () => {
  const league = new League()
  const link = (gameId: string, seriesId: string) =>
    league.apply((tracker, tick) =>
      trackLinks(tracker, [{ gameId, seriesId, nodeId: null }], tick),
    )
  league.play(1)
  link('1', '501').poll(frame(2, { teams: [B, A] }))
  link('2', '502')
  expect(league.numbers).toEqual(['1:1', '2:2'])
  expect(league.store.alerts).toEqual([league.match.id])
})

test.each([
  [1, 180],
  [3, 180],
  [1, 1500],
  [3, 1500],
] as const)(
  'case 7: a best of %i that is remade at %i s is still in game 1',
  (bestOf, clock) => {
    const league = new League()
      .poll(frame(1, { bestOf }))
      .poll(frame(1, { bestOf, clock }))
      .pollFor(15 * MINUTE_MS)
      .poll(frame(2, { bestOf }))
    expect([league.summary, league.numbers]).toEqual([['live 0-0'], ['1:2']])
    expect(league.store.alerts).toHaveLength(1)
  },
)

test('case 7: the old game may linger in the feed, also after the remake has ended', () => {
  const old = frame(1, { clock: 180 })
  const league = new League()
    .poll(old)
    .poll(frame(2), old)
    .poll(old, frame(2, { clock: 2400 }))
  expect(league.numbers).toEqual(['1:2'])
  league.pollFor(MINUTE_MS, old).result(2, 'dire').pollFor(MINUTE_MS, old)
  expect([league.summary, league.numbers]).toEqual([['live 0-1'], ['1:2']])
  expect(league.match.games[0]?.status).toBe('finished')
})

test('the next game waits while the delayed feed still plays the one before, but not if that only lingers', () => {
  const next = frame(2, { wins: [1, 0] })
  const league = new League()
  for (const clock of [2000, 2005, 2010]) league.poll(frame(1, { clock }), next)
  expect(league.match.games).toMatchObject([{ status: 'live', clockSec: 2010 }])
  league.pollFor(MINUTE_MS, frame(1, { clock: 2010 }), next)
  expect(league.numbers).toEqual(['1:1', '2:2'])
})

test('two single games of the same teams can run side by side', () => {
  const league = new League()
  for (const clock of [2000, 2005])
    league.poll(
      frame(1, { bestOf: 1, clock }),
      frame(2, { bestOf: 1, clock: clock - 900 }),
    )
  expect(league.store.series.map(({ games }) => games[0]?.clockSec)).toEqual([
    2005, 1105,
  ])
})

test('a game that names another node leaves alone a match that was due long ago', () => {
  const league = new League()
    .schedule([node()])
    .outage(10 * HOUR_MS)
    .poll(frame(1, { nodeId: '9' }))
  expect(league.summary).toEqual(['scheduled 0-0', 'live 0-0'])
  expect(league.schedule([node()]).summary).toEqual([
    'cancelled 0-0',
    'live 0-0',
  ])
})

test('an older game that turns up beside a newer one is left out', () => {
  const league = new League()
    .poll(frame(2))
    .poll(frame(1, { clock: 180 }), frame(2))
  expect(league.numbers).toEqual(['1:2'])
})

test('a long game is a remake if it was not scored, or if the lobby repeats its score', () => {
  expect(new League().play(1).result(1, null).poll(frame(2)).numbers).toEqual([
    '1:2',
  ])
  const repeated = new League()
    .play(3, undefined, { wins: [1, 1] })
    .poll(frame(4, { wins: [1, 1] }))
  expect(repeated.numbers).toEqual(['3:4'])
})

test("a scheduled match's last possible game is remade by any game that follows it with no result", () => {
  const league = new League()
    .schedule([node({ bestOf: 1 })])
    .play(1)
    .pollFor(MINUTE_MS, frame(2))
  expect([league.numbers, league.store.alerts.length]).toEqual([['1:2'], 1])
})

test('a game taken for a remake counts again once it has a winner', () => {
  const league = new League()
    .poll(frame(1, { clock: 180 }))
    .outage(HOUR_MS)
    .poll(frame(2))
    .result(1, 'dire')
  expect([league.summary, league.numbers]).toEqual([
    ['live 0-1'],
    ['1:1', '2:2'],
  ])
})

test('a game that the schedule passes over was remade', () => {
  const league = new League()
    .play(1)
    .play(2)
    .schedule([playedNode({ 2: A })])
  expect([league.summary, league.numbers]).toEqual([['live 1-0'], ['1:2']])
})

test.each(['pollFor', 'outage'] as const)(
  'case 8: one match across a break, and a new one later that day (%s)',
  (wait) => {
    const league = new League()
      .play(1, 'radiant')
      .pollFor(32 * MINUTE_MS)
      .play(2, 'dire', { wins: [1, 0] })
    expect(league.summary).toEqual(['live 1-1'])
    league[wait](3 * HOUR_MS).poll(frame(3))
    expect(league.summary).toEqual(['finished 1-1', 'live 0-0'])
    expect(league.store.alerts).toEqual(league.store.series.map(({ id }) => id))
  },
)

test('a rematch straight after a decided match is a new match', () => {
  const league = new League()
    .play(1, 'radiant', { bestOf: 1 })
    .poll(frame(2, { bestOf: 1 }))
  expect(league.summary).toEqual(['finished 1-0', 'live 0-0'])
})

test('a rematch that starts before the last result is in leaves that result to its own match', () => {
  const league = new League()
    .play(1, 'radiant')
    .play(2, undefined, { wins: [1, 0] })
    .poll(frame(3))
  expect(league.result(2, 'radiant').summary).toEqual([
    'finished 2-0',
    'live 0-0',
  ])
})

test.each([[[]], [[node({ bestOf: 1 })]]])(
  'a new game waits a moment for the result that makes it a rematch (%#)',
  (nodes) => {
    const next = frame(2, { bestOf: 1 })
    const league = new League()
      .schedule(nodes)
      .poll(frame(1, { bestOf: 1, clock: 1500 }))
      .poll(next)
      .poll(next)
      .result(1, 'radiant')
    expect(league.poll(next).summary).toEqual(['finished 1-0', 'live 0-0'])
  },
)

test('a short game that one side led by far is not taken for a remake', () => {
  const rout = frame(1, { clock: 1200 })
  rout.scoreboard!.radiant.players[0]!.netWorth += 20_000
  expect(new League().poll(rout).poll(frame(2)).numbers).toEqual(['1:1', '2:2'])
})

test('a match that closed in a very long break goes on, with no second alert', () => {
  const league = new League().play(1, 'radiant').pollFor(2 * HOUR_MS)
  expect(league.summary).toEqual(['finished 1-0'])
  expect(league.poll(frame(2, { wins: [1, 0] })).summary).toEqual(['live 1-0'])
  expect(league.store.alerts).toHaveLength(1)
})

test('a host who corrects the best-of in game 2 reopens the match', () => {
  const league = new League()
    .play(1, 'radiant', { bestOf: 1 })
    .poll(frame(2, { wins: [1, 0] }))
  expect([league.summary, league.match.bestOf]).toEqual([['live 1-0'], 3])
})

test('a game joins the nearest scheduled match of its teams, and none that is days away', () => {
  const nodes = [
    node({ nodeId: '2', scheduledAt: START + 5 * HOUR_MS }),
    node({ scheduledAt: START + HOUR_MS }),
  ]
  expect(new League().schedule(nodes).poll(frame(1)).summary).toEqual([
    'scheduled 0-0',
    'live 0-0',
  ])
  const far = [node({ scheduledAt: START + 7 * DAY_MS })]
  expect(
    new League().schedule(far).poll(frame(1)).schedule(far).summary,
  ).toEqual(['scheduled 0-0', 'live 0-0'])
})

test('a game that names a node fills its placeholder, but never takes a node of other teams', () => {
  const named = frame(1, { nodeId: '1' })
  const league = new League()
    .schedule([node({ teamIds: [B, null] })])
    .poll(named)
  expect([league.match.teamA?.id, league.match.teamB?.id]).toEqual([B, A])
  const other = new League().schedule([node({ teamIds: [A, C] })]).poll(named)
  expect(other.summary).toEqual(['scheduled 0-0', 'live 0-0'])
})

test('a frame that gives a known game other teams changes nothing', () => {
  const league = new League().poll(frame(1))
  const before = league.match
  expect(league.poll(frame(1, { teams: [C, B], clock: 60 })).match).toEqual(
    before,
  )
})

test('a game that cannot be tracked costs no other game', () => {
  const league = new League()
  const faults: Error[] = []
  league.onFault = (error) => faults.push(error)
  league.poll({ ...frame(1), spectators: NaN }, frame(2, { teams: [A, C] }))
  expect([league.numbers, faults.length]).toEqual([['1:2'], 1])
})
