import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lmt/core/time'
import { expect, test } from 'vitest'
import {
  A,
  B,
  C,
  frame,
  League,
  LEAGUE,
  node,
  playedNode,
  START,
} from '../../support/league'

const seqOf = (league: League) =>
  league.store.rows.get(league.match.id)!.state.seq

test('case 9: a match dropped from the schedule is cancelled, and comes back with it', () => {
  const league = new League().schedule([node()]).schedule([])
  expect(league.summary).toEqual(['scheduled 0-0'])
  expect(league.schedule([]).summary).toEqual(['cancelled 0-0'])
  expect(league.schedule([node()]).summary).toEqual(['scheduled 0-0'])
})

test('case 9: a match that never starts is cancelled, with or without its schedule', () => {
  const league = new League().schedule([node()]).pollFor(3 * HOUR_MS)
  expect(league.summary).toEqual(['scheduled 0-0'])
  expect(league.pollFor(HOUR_MS).schedule([node()]).summary).toEqual([
    'cancelled 0-0',
  ])
  expect(
    new League()
      .schedule([node()])
      .outage(5 * HOUR_MS)
      .schedule([node()]).summary,
  ).toEqual(['cancelled 0-0'])
})

test('case 9: a match that is long overdue when first seen is cancelled, once', () => {
  const nodes = [
    node({ scheduledAt: START - DAY_MS }),
    node({ nodeId: '2', scheduledAt: START - DAY_MS, teamIds: [null, null] }),
  ]
  const league = new League()
    .schedule(nodes)
    .outage(DAY_MS)
    .poll()
    .schedule(nodes)
  expect(league.summary).toEqual(['cancelled 0-0'])
})

test('a cancelled match that is played after all goes live and alerts', () => {
  const league = new League()
    .schedule([node()])
    .pollFor(5 * HOUR_MS)
    .poll(frame(1))
  expect([league.summary, league.store.alerts.length]).toEqual([
    ['live 0-0'],
    1,
  ])
})

test('a cancelled match with a new date is upcoming again, even days later', () => {
  const moved = [node({ scheduledAt: START + 5 * DAY_MS })]
  const cancelled = () =>
    new League()
      .schedule([node()])
      .outage(5 * HOUR_MS)
      .schedule([node()])
  expect(cancelled().schedule(moved).summary).toEqual(['scheduled 0-0'])
  const later = cancelled()
    .outage(2 * DAY_MS)
    .schedule([node()])
    .schedule([node()])
    .schedule(moved)
  expect(later.summary).toEqual(['cancelled 0-0', 'scheduled 0-0'])
})

test('a node that cannot be read was not dropped', () => {
  const unread = { unreadableNodeIds: ['1'] }
  const league = new League()
    .schedule([node()])
    .schedule([], unread)
    .schedule([], unread)
  expect(league.summary).toEqual(['scheduled 0-0'])
})

test('a wandering start time makes no revision, and a new one does', () => {
  const league = new League().schedule([node({ scheduledAt: START + HOUR_MS })])
  for (const seconds of [1, -20, 200])
    league.schedule([node({ scheduledAt: START + HOUR_MS + seconds * 1000 })])
  expect(seqOf(league)).toBe(1)
  expect(
    league.schedule([node({ scheduledAt: START + 2 * HOUR_MS })]).match
      .scheduledAt,
  ).toBe(START + 2 * HOUR_MS)
})

test('a finished match takes no notice of its dates, or of an older reply', () => {
  const done = (scheduledAt: number) =>
    playedNode({ 1: A, 2: A }, { isCompleted: true, scheduledAt })
  const league = new League().schedule([done(START - DAY_MS)])
  league
    .schedule([done(START - 2 * DAY_MS)])
    .schedule([playedNode({ 1: A })])
    .schedule([node()])
  expect([seqOf(league), league.summary]).toEqual([1, ['finished 2-0']])
})

test('a match first seen finished has its winners, and learns its sides from the results', () => {
  const league = new League().schedule([
    playedNode(
      { 1: A, 2: B, 3: B },
      { isCompleted: true, scheduledAt: START - 3 * DAY_MS },
    ),
  ])
  const winners = () =>
    league.match.games.map(({ winner, radiantTeamId }) =>
      (winner === 'radiant') === (radiantTeamId === A) ? A : B,
    )
  expect(winners()).toEqual([A, B, B])
  league
    .result(2, 'radiant', { radiantTeamId: B, kills: { radiant: 30, dire: 9 } })
    .result(1, 'dire')
  expect(winners()).toEqual([A, B, B])
  expect(league.match.games[1]).toMatchObject({
    radiantTeamId: B,
    killsRadiant: 30,
    startedAt: null,
  })
  expect([league.summary, league.match.scheduledAt]).toEqual([
    ['finished 1-2'],
    START - 3 * DAY_MS,
  ])
})

test('history goes back 14 days, or to the start of the featured event', () => {
  const nodes = [3, 20, 400].map((days) =>
    playedNode(
      { [days]: A },
      { nodeId: String(days), bestOf: 1, scheduledAt: START - days * DAY_MS },
    ),
  )
  expect(new League().schedule(nodes).summary).toHaveLength(1)
  expect(
    new League().schedule(nodes, {
      league: { ...LEAGUE, isChampionship: true },
    }).summary,
  ).toHaveLength(2)
})

test('the old bracket of a reused league id makes no match and adopts none', () => {
  const lastYear = { scheduledAt: START - 365 * DAY_MS, bestOf: 5 as const }
  const old = [
    node(lastYear),
    playedNode({ 1: A }, { ...lastYear, nodeId: '2' }),
    node({ ...lastYear, nodeId: '3', teamIds: [null, null] }),
  ]
  const league = new League()
    .schedule(old)
    .poll(frame(50, { nodeId: '3' }))
    .schedule(old)
  expect(league.match).toMatchObject({ bestOf: 3, stage: '', scoreA: 0 })
})

test('a node that was left half played days ago is not live', () => {
  const league = new League().schedule([
    playedNode({ 1: A }, { scheduledAt: START - 2 * DAY_MS }),
  ])
  expect(league.summary).toEqual(['finished 1-0'])
})

test('a match known only from the schedule closes in silence, and goes on with its next result', () => {
  const league = new League()
    .schedule([playedNode({ 1: A })])
    .pollFor(90 * MINUTE_MS)
    .schedule([playedNode({ 1: A })])
  expect(league.summary).toEqual(['finished 1-0'])
  expect(league.schedule([playedNode({ 1: A, 2: B })]).summary).toEqual([
    'live 1-1',
  ])
})

test('a node id that a new bracket gives to other teams is a new match', () => {
  const league = new League().schedule([
    playedNode({ 1: A, 2: A }, { isCompleted: true }),
  ])
  league
    .schedule([node({ teamIds: [A, C] })])
    .schedule([node({ teamIds: [A, C] })])
  expect(league.summary).toEqual(['finished 2-0', 'scheduled 0-0'])
})

test('a late node adopts the live match, which keeps its id, and its placeholder goes', () => {
  const league = new League()
    .schedule([node({ teamIds: [null, null] })])
    .poll(frame(1))
  const { id } = league.store.series[1]!
  league.schedule([playedNode({})])
  expect(league.match).toMatchObject({ id, stage: 'Group A', status: 'live' })
  expect(league.store.alerts).toEqual([id])
})

test('a late node adopts a finished match by its games', () => {
  const league = new League()
    .play(1, 'radiant')
    .play(2, 'radiant', { wins: [1, 0] })
    .outage(6 * HOUR_MS)
  league.schedule([playedNode({ 1: A, 2: A }, { isCompleted: true })])
  expect(league.match).toMatchObject({ stage: 'Group A', scoreA: 2 })
})

test("the teams' earlier and later series adopt nothing", () => {
  const earlier = playedNode(
    { 1: A, 2: A },
    { isCompleted: true, scheduledAt: START - 3 * HOUR_MS },
  )
  expect(new League().poll(frame(9)).schedule([earlier]).summary).toEqual([
    'live 0-0',
    'finished 2-0',
  ])
  const later = node({ scheduledAt: START + 3 * HOUR_MS })
  expect(
    new League().play(9, 'dire', { bestOf: 1 }).schedule([later]).summary,
  ).toEqual(['finished 0-1', 'scheduled 0-0'])
})
