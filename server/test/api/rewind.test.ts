import { cursorOf, fold } from '@lmt/core/feed/fold'
import { gameShape } from '@lmt/core/feed/format'
import { stretchMessage, updateMessage } from '@lmt/core/feed/messages'
import { DAY_MS } from '@lmt/core/time'
import { gameView } from '@lmt/core/views/game'
import fc from 'fast-check'
import { beforeAll, expect, it } from 'vitest'
import { currentGame } from '../../src/store/games'
import { describeOnBoth } from '../support/databases'
import { Story } from '../store/story'
import { serveStore, type Served } from './serve'

const gamePlan = fc.record({
  joinedAtSec: fc.constantFrom(0, 0, 900),
  draftPolls: fc.nat(130),
  polls: fc.nat({ max: 260 }),
  pausedPolls: fc.nat(5),
  winner: fc.constantFrom('radiant' as const, null, undefined),
})
const matchPlan = fc.record({
  games: fc.array(gamePlan, { minLength: 1, maxLength: 3 }),
  isOver: fc.boolean(),
  batch: fc.integer({ min: 40, max: 400 }),
})
const shares = fc.array(fc.double({ min: -0.05, max: 1.05, noNaN: true }), {
  minLength: 6,
  maxLength: 6,
})

describeOnBoth('rewinding', (newDatabase) => {
  let api: Served
  beforeAll(async () => {
    api = await serveStore(await newDatabase())
    return api.close
  })

  async function store(
    plan: typeof matchPlan extends fc.Arbitrary<infer T> ? T : never,
  ) {
    const story = new Story(Date.now() - DAY_MS)
    for (const game of plan.games) {
      story
        .startGame(game.joinedAtSec)
        .play(game.draftPolls, 0)
        .play(game.polls)
      story.play(game.pausedPolls, 0).play(1)
      if (game.winner !== undefined) story.endGame(game.winner)
    }
    if (plan.isOver) story.edit({ status: 'finished' })
    for (let saved = 0; saved < story.state.seq; saved += plan.batch)
      await api.commit({ matches: [story.change(plan.batch)] })
    return { story, states: story.revisions.map(({ state }) => state) }
  }

  it("gives, for any stretch of time, the server's states of that time", () =>
    fc.assert(
      fc.asyncProperty(matchPlan, shares, async (plan, moments) => {
        const { story, states } = await store(plan)
        const first = states[0]!
        const stateAt = (time: number) =>
          states.findLast((state) => state.time <= time) ?? first
        // Revisions are 5 s apart, so half of these times fall exactly on one.
        const times = moments
          .map(
            (share) =>
              first.time + 2500 * Math.round(share * states.length * 2),
          )
          .sort((a, b) => a - b)
        for (const [index, from] of times.entries()) {
          const to = times[index + 1] ?? from
          const { base, revisions } = await api.lean(
            stretchMessage,
            `/matches/${story.id}/history?from=${from}&to=${to}`,
          )
          expect(base).toEqual(stateAt(from))
          expect(revisions.reduce(fold, base!)).toEqual(stateAt(to))
        }
      }),
      { numRuns: 12 },
    ))

  it("gives, for any game clock, the server's game at the last revision up to it", () =>
    fc.assert(
      fc.asyncProperty(matchPlan, shares, async (plan, moments) => {
        const { story, states } = await store(plan)
        for (const { id, clockSec } of story.state.series.games) {
          for (const share of [0, ...moments]) {
            const at = Math.max(0, Math.round(share * clockSec))
            const then = states
              .map(currentGame)
              .findLast(
                (game) => game?.header.id === id && game.header.clockSec <= at,
              )
            const response = await api.get(`/games/${id}?at=${at}`)
            expect(response.status).toBe(then ? 200 : 404)
            if (!then) continue
            const { series } = at < clockSec ? then : story.state
            const header = series.games.find((game) => game.id === id)!
            expect(await response.json()).toEqual(
              gameView(series, header, then.detail),
            )
          }
        }
      }),
      { numRuns: 8 },
    ))

  it('case 20: leads from any cursor to the newest state', () =>
    fc.assert(
      fc.asyncProperty(
        matchPlan,
        fc.array(fc.nat(150), { minLength: 4 }),
        async (plan, lags) => {
          const { story, states } = await store(plan)
          for (const lag of lags) {
            const held = states.at(-1 - lag) ?? states[0]!
            const { base, revisions } = await api.lean(
              updateMessage,
              `/matches/${story.id}/feed?after=${cursorOf(held)}`,
            )
            expect(revisions.reduce(fold, base ?? held)).toEqual(story.state)
          }
        },
      ),
      { numRuns: 8 },
    ))

  it('keeps finished games for good, with a winner that came late', async () => {
    const story = new Story(Date.now() - 15 * DAY_MS).startGame().play(20)
    const first = story.state.game!
    await api.save(story.startGame().play(3))
    expect(await api.json(`/games/${first.id}`)).toMatchObject({
      status: 'finished',
      winner: null,
    })
    await api.save(
      story
        .endGame('dire', first.id)
        .endGame('dire')
        .edit({ status: 'finished' }),
    )
    await api.store.prune(Date.now())

    expect(await api.json(`/games/${first.id}`)).toMatchObject({
      winner: 'dire',
      clockSec: 100,
    })
    expect(await api.lean(gameShape, `/games/${first.id}/fold`)).toEqual(first)
    expect(await api.lean(gameShape, `/games/${story.gameId}/fold`)).toEqual(
      story.state.game,
    )
    expect(
      (await api.lean(updateMessage, `/matches/${story.id}/feed`)).base,
    ).toEqual(story.state)
    for (const path of [
      `/matches/${story.id}/history`,
      `/games/${first.id}?at=10`,
    ]) {
      const response = await api.get(path)
      expect(response.status).toBe(410)
      expect(await response.text()).toContain('14 days')
    }
  })
})
