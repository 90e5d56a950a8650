import type { MatchPage } from '@lmt/core/api/matches'
import { pino } from 'pino'
import { expect, test } from 'vitest'
import { describeWithFeeds } from '../support/feeds'
import { eventually, followPlayer } from '../support/following'

const GAME = '8943202720'
const SECONDARY_ROUTES = [
  'GetLiveGames',
  'GetLeaguesData',
  'GetLeagueInfoList',
  'GetLeagueMatchMinimal',
  'GetSingleTeamInfo',
  'GetProPlayerInfo',
]
const JUNK = [
  'null',
  '',
  '<html></html>',
  '{"success":false}',
  '{"info":{"league_id":0,"name":""}}',
]

describeWithFeeds("Valve's faults", () => {
  test.each([{ status: 500, body: '' }, { delayMs: 15_000 }])(
    'live games flow while every other route fails with %j',
    async (fault) => {
      const overrides = SECONDARY_ROUTES.map((route) => ({ route, ...fault }))
      const { gameOf, matchOf } = await followPlayer(
        { step: true },
        { overrides },
      )
      await eventually(
        async () => (await gameOf(GAME)).clockSec,
      ).toBeGreaterThan(2450)
      expect((await matchOf(GAME)).league.name).toBe('League 19719')
    },
  )

  test('names, results and the schedule fill in when the other routes come back', async () => {
    const overrides = SECONDARY_ROUTES.map((route) => ({ route, body: 'null' }))
    const { player, backend, matchOf } = await followPlayer(
      { speed: 0 },
      { overrides },
    )
    await eventually(async () => (await matchOf(GAME)).stage).toBe('')
    const { id } = await matchOf(GAME)
    for (const route of SECONDARY_ROUTES) player.override({ route })

    await eventually(() => matchOf(GAME)).toMatchObject({
      id,
      stage: 'Swiss',
      league: { isFeatured: true },
      teamA: { tag: 'BB' },
    })
    const count = async (status: string) =>
      (await backend.json<MatchPage>(`/matches?status=${status}`)).matches
        .length
    expect([await count('finished'), await count('live')]).toEqual([7, 4])
    expect(await count('scheduled')).toBeGreaterThan(0)
  })

  test('junk from every route changes nothing that is stored', async () => {
    const { player, backend, matchOf, storedRows } = await followPlayer({
      speed: 0,
    })
    await eventually(async () => (await matchOf(GAME)).stage).toBe('Swiss')
    const counted = ['GetLiveLeagueGames', 'GetLeaguesData', 'GetLiveGames']
    async function answerWith(body: string) {
      for (const route of [...SECONDARY_ROUTES, 'GetLiveLeagueGames'])
        player.override({ route, body })
      const before = { ...player.requests }
      await eventually(() =>
        counted.every(
          (route) => player.requests[route]! > (before[route] ?? 0) + 2,
        ),
      ).toBe(true)
    }
    await answerWith('')
    const before = await storedRows()
    for (const body of JUNK) await answerWith(body)
    expect(await storedRows()).toEqual(before)
    expect(await backend.json('/health')).toMatchObject({
      sources: {
        schedules: { error: 'GetLeaguesData gave a reply that cannot be read' },
      },
    })
  })

  test('a rejected key shows once in the log and in /health, and is itself in neither', async () => {
    const key = 'HUSH'
    const lines: string[] = []
    const { player, backend } = await followPlayer(
      {},
      {
        env: { STEAM_API_KEY: key },
        log: pino({}, { write: (line) => lines.push(line) }),
        overrides: [
          { route: 'GetLiveLeagueGames', status: 403, body: `Bad key=${key}` },
        ],
      },
    )
    await eventually(() => player.requests.GetLiveLeagueGames).toBeGreaterThan(
      3,
    )
    const health = await (await backend.get('/health')).text()
    expect(health).toContain('rejected STEAM_API_KEY')
    expect(
      lines.filter((line) => line.includes('rejected STEAM_API_KEY')),
    ).toHaveLength(1)
    expect(health + lines.join()).not.toContain(key)
  })
})
