import { DAY_MS, MINUTE_MS } from '@lmt/core/time'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { createDemoSource } from '../../../src/sources/demo'
import { featuredLeague } from '../../../src/tracker/directory'

const WEEK_START = Date.UTC(2027, 0, 7)

const anyMoment = fc.oneof(
  fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2036, 0) }),
  fc.integer({
    min: WEEK_START - 120 * MINUTE_MS,
    max: WEEK_START + 120 * MINUTE_MS,
  }),
)

const always = (check: (now: number) => Promise<void>, numRuns = 40) =>
  fc.assert(fc.asyncProperty(anyMoment, check), { numRuns })

async function calendarAt(now: number) {
  const source = createDemoSource()
  const leagues = await source.leagues(now)
  const schedules = await source.schedules(
    leagues.map(({ id }) => id),
    now,
  )
  const nodes = schedules.flatMap(({ league, nodes }) =>
    nodes.map((node) => ({ ...node, league })),
  )
  return { leagues, nodes }
}

describe('the demo, at any moment', () => {
  it('has professional games in the draft and the mid game, and a game in the late game', () =>
    always(async (now) => {
      const source = createDemoSource()
      const { frames } = await source.liveGames(now)
      const amateur = (await source.leagues(now))
        .filter(({ tier }) => tier === 'amateur')
        .map(({ id }) => id)
      const pro = frames.filter(({ leagueId }) => !amateur.includes(leagueId))
      const minutes = (games: typeof frames) =>
        games.map(({ scoreboard }) => (scoreboard?.clockSec ?? 0) / 60)

      expect(
        pro.some(({ scoreboard }) => !scoreboard?.radiant.standing.length),
      ).toBe(true)
      expect(minutes(pro).some((minute) => minute >= 10 && minute <= 25)).toBe(
        true,
      )
      expect(Math.max(...minutes(frames))).toBeGreaterThanOrEqual(28)
      expect(frames.length - pro.length).toBeGreaterThanOrEqual(2)
    }, 15))

  it('has a featured championship with results in every group', () =>
    always(async (now) => {
      const { leagues, nodes } = await calendarAt(now)
      const featured = featuredLeague(leagues, now, undefined)
      const decided = nodes.filter(
        (node) =>
          node.league.id === featured?.id &&
          node.isCompleted &&
          node.stageHasTable,
      )
      expect(new Set(decided.map(({ stage }) => stage))).toEqual(
        new Set(['Group A', 'Group B', 'Play-In']),
      )
    }))

  it('has results on each of the last 14 days, a match within five minutes, and some TBD', () =>
    always(async (now) => {
      const { nodes } = await calendarAt(now)
      const daysAgo = nodes
        .filter((node) => node.isCompleted)
        .map((node) => Math.floor((now - node.scheduledAt!) / DAY_MS))
      const upcoming = nodes.filter((node) => !node.hasStarted)

      expect(new Set(daysAgo).size).toBeGreaterThanOrEqual(14)
      expect(
        Math.min(...upcoming.map((node) => node.scheduledAt!)) - now,
      ).toBeLessThanOrEqual(5 * MINUTE_MS)
      expect(upcoming.some(({ teamIds }) => teamIds.includes(null))).toBe(true)
      expect(upcoming.flatMap(({ games }) => games)).toEqual([])
    }))

  it('has no team in two matches at once, and only scores that a series can end on', () =>
    always(async (now) => {
      const { nodes } = await calendarAt(now)
      const playing = nodes
        .filter((node) => node.hasStarted && !node.isCompleted)
        .flatMap(({ teamIds }) => teamIds)
      const endings = nodes
        .filter((node) => node.isCompleted)
        .map(({ bestOf, wins }) => `Bo${bestOf} ${[...wins].sort().join('-')}`)

      expect(new Set(playing).size).toBe(playing.length)
      expect(new Set(endings)).toEqual(
        new Set(['Bo1 0-1', 'Bo2 0-2', 'Bo2 1-1', 'Bo3 0-2', 'Bo3 1-2']),
      )
    }))

  it('says the same whatever it was asked before', () =>
    fc.assert(
      fc.asyncProperty(
        anyMoment,
        fc.integer({ min: -20 * MINUTE_MS, max: 20 * MINUTE_MS }),
        async (now, shift) => {
          const used = createDemoSource()
          await used.liveGames(now + shift)
          expect(await used.liveGames(now)).toEqual(
            await createDemoSource().liveGames(now),
          )
        },
      ),
      { numRuns: 5 },
    ))

  it('still lists what was live before a long sleep', async () => {
    const source = createDemoSource()
    const { frames } = await source.liveGames(WEEK_START)
    await source.liveGames(WEEK_START + DAY_MS)
    const schedules = await source.schedules(
      frames.map(({ leagueId }) => leagueId),
      WEEK_START + DAY_MS,
    )
    const completed = schedules
      .flatMap(({ nodes }) => nodes)
      .filter((node) => node.isCompleted)

    expect(completed.map(({ nodeId }) => nodeId)).toEqual(
      expect.arrayContaining(frames.map(({ nodeId }) => nodeId)),
    )
  })

  it('gives a result only once the game has left the feed', () =>
    always(async (now) => {
      const source = createDemoSource()
      const { id, leagueId, radiant } = (await source.liveGames(now)).frames[0]!
      const later = now + 60 * MINUTE_MS
      const listed = (await calendarAt(later)).nodes
        .flatMap(({ games }) => games)
        .find((game) => game.id === id)!

      expect(await source.result(leagueId, id, now)).toBeNull()
      expect(await source.result(leagueId, id, later)).toMatchObject({
        winner: listed.winnerTeamId === radiant.id ? 'radiant' : 'dire',
        durationSec: listed.durationSec,
      })
    }, 5))
})
