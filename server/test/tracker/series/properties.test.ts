import { BEST_OFS, SIDES, type Series } from '@lmt/core/model/series'
import { HOUR_MS, MINUTE_MS } from '@lmt/core/time'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { isDecided } from '../../../src/tracker/series/score'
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

const winnerOf = ({ winner, radiantTeamId }: Series['games'][number]) =>
  winner && ((winner === 'radiant') === (radiantTeamId === A) ? A : B)

const gamePlan = fc.record({
  winner: fc.constantFrom(A, B),
  aIsRadiant: fc.boolean(),
  isRemade: fc.boolean(),
  isSeen: fc.boolean(),
  result: fc.constantFrom('prompt', 'late', 'never'),
  readsSchedule: fc.boolean(),
  restarts: fc.boolean(),
})

test('however a series is reported, it ends as one match with its true games and score', async () => {
  const series = fc.record({
    bestOf: fc.constantFrom(...BEST_OFS),
    isScheduled: fc.boolean(),
    keepsScore: fc.boolean(),
    plans: fc.array(gamePlan, { minLength: 5, maxLength: 5 }),
  })
  await fc.assert(
    fc.asyncProperty(
      series,
      async ({ bestOf, isScheduled, keepsScore, plans }) => {
        const league = new League()
        const winners: Record<number, string> = {}
        const late: (() => void)[] = []
        const winsOf = (team: string) =>
          Object.values(winners).filter((id) => id === team).length
        const isOver = () => isDecided([winsOf(A), winsOf(B)], bestOf)
        const readSchedule = () =>
          league.schedule([
            playedNode(winners, { bestOf, isCompleted: isOver() }),
          ])
        if (isScheduled) league.schedule([node({ bestOf })])

        for (const [index, plan] of plans.entries()) {
          if (isOver()) break
          const id = 10 * (index + 1)
          const teams = plan.aIsRadiant ? [A, B] : [B, A]
          const lobby = {
            teams,
            bestOf,
            wins: keepsScore ? teams.map(winsOf) : [0, 0],
          }
          if (plan.isRemade)
            league.poll(frame(id - 1, { ...lobby, clock: 120 })).poll()
          if (plan.isSeen) league.play(id, undefined, lobby)
          winners[id] = plan.winner
          const report = () =>
            league.result(id, plan.winner === teams[0] ? 'radiant' : 'dire', {
              radiantTeamId: teams[0],
            })
          if (plan.result === 'prompt') report()
          if (plan.result === 'late') late.push(report)
          if (plan.readsSchedule) readSchedule()
          if (plan.restarts) await league.restart()
          league.pollFor(MINUTE_MS)
        }
        for (const report of late) report()
        readSchedule()

        const { status, teamA, scoreA, scoreB, games } = league.match
        expect(status).toBe('finished')
        expect(teamA?.id === A ? [scoreA, scoreB] : [scoreB, scoreA]).toEqual([
          winsOf(A),
          winsOf(B),
        ])
        expect(
          games.map((game) => [game.number, game.id, winnerOf(game)]),
        ).toEqual(
          Object.entries(winners).map(([id, winner], index) => [
            index + 1,
            id,
            winner,
          ]),
        )
        expect(league.store.alerts.length).toBeLessThanOrEqual(1)
      },
    ),
    { numRuns: 100 },
  )
})

const gameId = fc.integer({ min: 1, max: 8 })
const pair = fc.constantFrom<[string, string]>([A, B], [B, A], [A, C])
const wins = fc.tuple(fc.nat(3), fc.nat(3))
const nodeId = fc.constantFrom('1', '2', '3')
const anyFrame = fc
  .tuple(
    gameId,
    fc.record({
      teams: pair,
      wins,
      clock: fc.constantFrom(0, 120, 2400),
      bestOf: fc.constantFrom(...BEST_OFS),
      nodeId: fc.option(nodeId),
    }),
  )
  .map(([id, options]) => frame(id, options))
const anyNode = fc
  .tuple(
    fc.uniqueArray(fc.tuple(gameId, fc.nat(1)), {
      selector: ([id]) => id,
      maxLength: 3,
    }),
    fc.record({
      nodeId,
      wins,
      teamIds: fc.oneof(pair, fc.constant<[string, null]>([A, null])),
      bestOf: fc.option(fc.constantFrom(...BEST_OFS)),
      scheduledAt: fc.option(
        fc
          .integer({ min: -30, max: 30 })
          .map((hours) => START + hours * HOUR_MS),
      ),
      hasStarted: fc.boolean(),
      isCompleted: fc.boolean(),
    }),
  )
  .map(([games, fields]) =>
    node({
      ...fields,
      games: games.map(([id, team]) => ({
        id: String(id),
        winnerTeamId: fields.teamIds[team]!,
        durationSec: 2400,
      })),
    }),
  )
const anyNews = fc.oneof(
  fc
    .uniqueArray(anyFrame, { selector: ({ id }) => id, maxLength: 3 })
    .map((frames) => (league: League) => league.poll(...frames)),
  fc
    .array(anyNode, { maxLength: 3 })
    .map((nodes) => (league: League) => league.schedule(nodes)),
  fc.tuple(gameId, fc.option(fc.constantFrom(...SIDES))).map(
    ([id, side]) =>
      (league: League) =>
        league.result(id, side),
  ),
  fc.constantFrom(
    (league: League) => league.pollFor(11 * MINUTE_MS),
    (league: League) => league.outage(HOUR_MS / 2),
    (league: League) => league.restart(),
  ),
)

function expectSound({
  games,
  status,
  scoreA,
  scoreB,
  bestOf,
  teamA,
  teamB,
}: Series) {
  const inPlay = games.filter((game) => game.status !== 'finished')
  expect(inPlay).toEqual(inPlay.length > 0 ? [games.at(-1)] : [])
  expect(
    inPlay.every(({ winner }) => winner === null && status === 'live'),
  ).toBe(true)
  expect(
    games.every(
      ({ number }, index) => number > (games[index - 1]?.number ?? 0),
    ),
  ).toBe(true)
  expect(
    games.every(({ radiantTeamId }) =>
      [teamA?.id, teamB?.id].includes(radiantTeamId),
    ),
  ).toBe(true)
  expect(scoreA + scoreB).toBeLessThanOrEqual(bestOf)
  if (status === 'scheduled' || status === 'cancelled')
    expect([games.length, scoreA, scoreB]).toEqual([0, 0, 0])
  else expect(teamA && teamB).not.toBeNull()
}

test('whatever the sources say, every match stays sound, and none alerts twice or loses its id', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyNews, { minLength: 10, maxLength: 24 }),
      async (news) => {
        const league = new League()
        const begun = new Set<string>()
        for (const tell of news) {
          await tell(league.outage(1))
          const { series, alerts, rows } = league.store
          series.forEach(expectSound)
          const gameIds = series.flatMap(({ games }) =>
            games.map(({ id }) => id),
          )
          expect(gameIds).toEqual([...new Set(gameIds)])
          expect(alerts).toEqual([...new Set(alerts)])
          for (const { id, status } of series)
            if (status === 'live' || status === 'finished') begun.add(id)
          expect(
            [...begun].filter(
              (id) =>
                !rows.has(id) ||
                rows.get(id)!.state.series.status === 'scheduled',
            ),
          ).toEqual([])
        }
      },
    ),
    { numRuns: 100 },
  )
})
