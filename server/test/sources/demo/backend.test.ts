import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { GameView } from '@lmt/core/api/game'
import type { FeaturedReply, MatchPage, MatchView } from '@lmt/core/api/matches'
import { MINUTE_MS } from '@lmt/core/time'
import range from 'lodash/range'
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest'
import { createDemoSource } from '../../../src/sources/demo'
import { startTestBackend } from '../../support/backend'

const FIRST_START = Date.UTC(2027, 2, 9, 14, 22, 7)
const DATA_DIR = mkdtempSync(join(tmpdir(), 'lmt-demo-'))

let backend: Awaited<ReturnType<typeof startTestBackend>>

const matches = async (query: string) =>
  (await backend.json<MatchPage>(`/matches?${query}`)).matches
const live = async () =>
  (await backend.json<{ matches: MatchView[] }>('/live')).matches
const gamesOf = (list: MatchView[]) =>
  Promise.all(
    list
      .flatMap(({ games }) => games)
      .map(({ id }) => backend.json<GameView>(`/games/${id}`)),
  )

/** Starts with the date held at `now`, and waits until it shows just the games that are on. */
async function startAt(now: number) {
  vi.setSystemTime(now)
  backend = await startTestBackend({ env: { DATA_DIR, SOURCE_POLL_MS: '500' } })
  const { frames } = await createDemoSource().liveGames(now)
  const shown = async () =>
    (await live())
      .flatMap(({ stage, games }) => games.map((game) => ({ ...game, stage })))
      .filter(({ status }) => status !== 'finished')
      .map(({ id, clockSec, stage }) => [id, clockSec, stage !== ''])
      .sort()
  await expect
    .poll(shown, { timeout: 50_000, interval: 250 })
    .toEqual(
      frames
        .map(({ id, scoreboard }) => [
          id,
          Math.floor(scoreboard?.clockSec ?? 0),
          true,
        ])
        .sort(),
    )
}

function expectWholeHistory(game: GameView) {
  const minutes =
    game.clockSec > 0
      ? range(Math.ceil(game.clockSec / 60) + 1)
      : game.graph.map(() => 0)
  expect(game.hasStats).toBe(true)
  expect(game.graph.map(({ minute }) => minute)).toEqual(minutes)
  expect(game.log.filter(({ type }) => type === 'kill')).toHaveLength(
    game.killsRadiant + game.killsDire,
  )
  expect(game.log.filter(({ earliestSec }) => earliestSec !== null)).toEqual([])
  if (game.status !== 'draft')
    expect(game.bans.filter(({ order }) => order !== null)).toHaveLength(14)
}

afterEach(async () => {
  await backend.stop()
  vi.useRealTimers()
})
afterAll(() => rmSync(DATA_DIR, { recursive: true }))

// Each start carries on from the folder that the one before it left.
describe('a backend with no Steam key', () => {
  it('starts with whole games, results with stats, fixtures and standings', async () => {
    await startAt(FIRST_START)
    const finished = await matches('status=finished')
    const withStats = finished.filter(({ games }) =>
      games.every(({ hasStats }) => hasStats),
    )
    const games = await gamesOf([...(await live()), ...withStats])
    const { event } = await backend.json<FeaturedReply>('/events/featured')
    const twoWeeksAgo = new Date(
      FIRST_START - 13 * 1440 * MINUTE_MS,
    ).toISOString()

    games.forEach(expectWholeHistory)
    expect(withStats.length).toBeGreaterThanOrEqual(8)
    expect(await matches(`status=finished&to=${twoWeeksAgo}`)).not.toEqual([])
    expect(
      (await matches('status=scheduled')).some(({ teamB }) => teamB === null),
    ).toBe(true)
    expect(
      event?.groups.map(({ standings }) => standings.length).sort(),
    ).toEqual([10, 6, 6])

    const late = games.find(
      ({ clockSec, status }) => status === 'live' && clockSec > 1500,
    )!
    expect(await backend.json(`/games/${late.id}?at=600`)).toMatchObject({
      clockSec: 600,
    })
  })

  it.each([
    ['a short stop', 7],
    ['a night', 600],
  ])(
    'carries on after %s, with no gap, and no match lost or twice',
    async (_, minutes) => {
      await startAt(FIRST_START + minutes * MINUTE_MS)
      ;(await gamesOf(await live())).forEach(expectWholeHistory)

      expect(await matches('status=cancelled')).toEqual([])
      const all = [...(await live()), ...(await matches('status=finished'))]
      expect(new Set(all.map(({ scheduledAt }) => scheduledAt)).size).toBe(
        all.length,
      )
    },
  )
})
