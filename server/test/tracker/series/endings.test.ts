import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lmt/core/time'
import { expect, test } from 'vitest'
import { allMatches } from '../../../src/tracker/series/tracker'
import {
  A,
  B,
  frame,
  League,
  node,
  playedNode,
  START,
} from '../../support/league'

const running = frame(1, { clock: 1200 })
const gameOf = (league: League) => league.match.games[0]!

test('case 16: a game that vanishes ends with no winner, and its match closes', () => {
  const league = new League().poll(running).pollFor(9 * MINUTE_MS)
  expect(gameOf(league).status).toBe('live')
  league.pollFor(MINUTE_MS)
  expect(gameOf(league)).toMatchObject({
    status: 'finished',
    winner: null,
    endedAt: league.now,
  })
  expect(league.pollFor(79 * MINUTE_MS).summary).toEqual(['live 0-0'])
  expect(league.pollFor(MINUTE_MS).summary).toEqual(['finished 0-0'])
})

test('a winner that comes late is filled in', () => {
  const league = new League().poll(running).pollFor(2 * HOUR_MS)
  const { endedAt } = gameOf(league)
  league.result(1, 'dire', { kills: { radiant: 20, dire: 41 } })
  expect(gameOf(league)).toMatchObject({
    winner: 'dire',
    killsDire: 41,
    clockSec: 1200,
    endedAt,
  })
  expect(league.summary).toEqual(['finished 0-1'])
})

test('a closed match keeps its whole game, also through a late result', () => {
  const league = new League().poll(running)
  const detail = () => allMatches(league.tracker)[0]!.state.game
  const played = detail()
  expect(played).toMatchObject({ id: '1' })
  league.pollFor(2 * HOUR_MS)
  expect(detail()).toEqual(played)
  league.result(1, 'dire')
  expect(detail()).toEqual(played)
})

test('neither an outage nor an unreadable entry counts as absence', () => {
  const league = new League()
    .poll(running)
    .outage(3 * HOUR_MS)
    .poll()
  for (let poll = 0; poll < 200; poll++) league.reply([], ['1'])
  expect(gameOf(league)).toMatchObject({
    status: 'live',
    updatedAt: START + 5000,
  })
})

test('a match that was live a day ago closes with the first good reply', async () => {
  const league = await new League().poll(running).outage(DAY_MS).restart()
  expect(league.poll().summary).toEqual(['finished 0-0'])
})

test('case 25: a match that is live, absent, then live alerts once, also across a restart', async () => {
  const league = new League().poll(frame(1)).pollFor(2 * HOUR_MS)
  await league.restart()
  league.poll(frame(1, { clock: 60 }))
  expect(league.summary).toEqual(['live 0-0'])
  expect(gameOf(league)).toMatchObject({ status: 'live', endedAt: null })
  expect(league.store.alerts).toEqual([league.match.id])
})

test('case 14: frames 1, 2, a restart, then frames 2, 3 log each event once', async () => {
  const afterDeaths = (deaths: number) => {
    const game = frame(1, { clock: 600 + 5 * deaths })
    game.scoreboard!.dire.players[0]!.deaths += deaths
    return game
  }
  const league = await new League()
    .poll(afterDeaths(0))
    .poll(afterDeaths(1))
    .restart()
  league.poll(afterDeaths(1)).poll(afterDeaths(2))
  const { events } = league.store.rows.get(league.match.id)!.state.game!
  expect(events.map(({ type }) => type)).toEqual(['kill', 'kill'])
})

test('a game with a result stays finished however long it lingers', () => {
  const last = frame(1, { bestOf: 1, clock: 2400 })
  const league = new League().play(1, 'radiant', { bestOf: 1 })
  const before = league.match
  for (let hour = 0; hour < 30; hour++) league.outage(HOUR_MS).poll(last)
  expect(league.match).toEqual(before)
})

test('a result waits while the delayed feed is still playing the game', () => {
  const decided = [playedNode({ 1: A, 2: A }, { isCompleted: true })]
  const late = (clock: number) => frame(2, { wins: [1, 0], clock })
  const league = new League().poll(late(2000)).schedule(decided)
  expect([league.summary, league.numbers]).toEqual([
    ['live 1-0'],
    ['1:1', '2:2'],
  ])
  league
    .pollFor(2 * MINUTE_MS, late(2000))
    .schedule(decided)
    .poll(late(2398))
    .schedule(decided)
  expect(league.summary).toEqual(['live 1-0'])
  expect(league.poll().poll().schedule(decided).summary).toEqual([
    'finished 2-0',
  ])
})

test.each([
  [2398, MINUTE_MS],
  [1200, 11 * MINUTE_MS],
])(
  'a game that lingers at %i s does not hold its result back for good',
  (clock, wait) => {
    const league = new League()
      .pollFor(wait, frame(1, { clock }))
      .schedule([playedNode({ 1: B })])
    expect(gameOf(league)).toMatchObject({ status: 'finished', winner: 'dire' })
  },
)

test('a match ends when the schedule says so, with no winner invented for its game', () => {
  const league = new League().schedule([node()]).poll(running)
  league.schedule([node({ hasStarted: true, isCompleted: true })]).poll(running)
  expect([league.summary, gameOf(league).winner]).toEqual([
    ['finished 0-0'],
    null,
  ])
})

test('a closed match leaves memory, and its node does not make it again', () => {
  const nodes = [playedNode({ 1: A, 2: A }, { isCompleted: true })]
  const league = new League().schedule(nodes).outage(DAY_MS).poll()
  expect(allMatches(league.tracker)).toEqual([])
  expect(league.schedule(nodes).summary).toEqual(['finished 2-0'])
})
