// The whole backend, following the feed player.
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { GameView } from '@lmt/core/api/game'
import type { MatchView } from '@lmt/core/api/matches'
import { expect, onTestFinished, test, vi } from 'vitest'
import { startBackendProcess } from '../support/backendProcess'
import { describeWithFeeds, readTruth, startFeedPlayer } from '../support/feeds'
import { followPlayer, WHOLE_GAMES_MS, eventually } from '../support/following'
import { recordedPolls } from '../support/replay'

const [SPIRIT_2, SPIRIT_3] = ['8944752572', '8944819470']
const [BOOMBOYS_1, BOOMBOYS_2, BOOMBOYS_3] = [
  '8943202720',
  '8943278347',
  '8943357930',
]

function winnersOf({ games, teamA, teamB }: MatchView) {
  return games.map(
    ({ winner, radiantTeamId }) =>
      winner &&
      ((winner === 'radiant') === (radiantTeamId === teamA?.id) ? teamA : teamB)
        ?.name,
  )
}

const scoresOf = ({ teamA, teamB, scoreA, scoreB }: MatchView) => ({
  [teamA!.name]: scoreA,
  [teamB!.name]: scoreB,
})

const countOf = (game: GameView, type: string) =>
  game.log.filter((event) => event.type === type).length

vi.setConfig({ testTimeout: WHOLE_GAMES_MS })

describeWithFeeds('following real games', () => {
  test("every recorded game with two teams shows Valve's own figures", async () => {
    const { backend } = await followPlayer({ recorded: true, speed: 0 })
    const games = JSON.parse(recordedPolls()[0]!).result.games.filter(
      (game: Record<string, unknown>) => game.radiant_team && game.dire_team,
    )
    await eventually(
      async () =>
        (await backend.json<{ matches: MatchView[] }>('/live')).matches.length,
    ).toBe(games.length)

    for (const { match_id, scoreboard, radiant_team } of games) {
      const game = await backend.json<GameView>(`/games/${match_id}`)
      const { duration = 0, radiant = {}, dire = {} } = scoreboard ?? {}
      expect(game).toMatchObject({
        radiantTeamId: String(radiant_team.team_id),
        clockSec: Math.floor(duration),
        killsRadiant: radiant.score ?? 0,
        killsDire: dire.score ?? 0,
      })
      const lines: Record<string, number>[] = [
        ...(radiant.players ?? []),
        ...(dire.players ?? []),
      ]
      expect(
        game.players
          .map((p) => [p.heroId, p.kills, p.deaths, p.netWorth])
          .sort(),
      ).toEqual(
        lines.map((p) => [p.hero_id, p.kills, p.death, p.net_worth]).sort(),
      )
      if (duration === 0)
        expect(game.buildings.filter(({ alive }) => !alive)).toEqual([])
    }
  })

  test('Team Spirit v Team Liquid is one match that ends 2-1, with the right winners', async () => {
    const { backend, matchOf, sightingsOf } = await followPlayer({
      game: SPIRIT_2,
      clock: -910,
      step: true,
    })
    const seen = await sightingsOf(
      SPIRIT_2,
      ({ status }) => status === 'finished',
    )
    expect(new Set(seen.map(({ id }) => id)).size).toBe(1)

    const match = await matchOf(SPIRIT_3)
    expect(match.id).toBe(seen[0]!.id)
    expect(scoresOf(match)).toEqual({ 'Team Liquid': 1, 'Team Spirit': 2 })
    expect(winnersOf(match)).toEqual([
      'Team Spirit',
      'Team Liquid',
      'Team Spirit',
    ])
    for (const id of [SPIRIT_2, SPIRIT_3]) {
      const [game, truth] = [
        await backend.json<GameView>(`/games/${id}`),
        readTruth(id),
      ]
      expect(game).toMatchObject({
        winner: truth.winner,
        clockSec: truth.durationSec,
      })
      expect(countOf(game, 'building')).toBe(truth.buildings.length)
    }
    const { matches } = await backend.json<{ matches: MatchView[] }>(
      `/teams/${match.teamAId}`,
    )
    expect(
      matches.filter(({ teamAId, teamBId }) =>
        [teamAId, teamBId].includes(match.teamBId),
      ),
    ).toHaveLength(1)
  })

  test('case 6: BoomBoys v Iron Wing stays live through its missed game 2, with one alert', async () => {
    const { player, matchOf, sightingsOf, alertedIds } = await followPlayer({
      game: BOOMBOYS_1,
      clock: -910,
      step: true,
    })
    const seen = await sightingsOf(
      BOOMBOYS_1,
      ({ games }) => games.length === 3,
    )
    expect(new Set(seen.map(({ status }) => status))).toEqual(new Set(['live']))
    expect(scoresOf(seen.at(-1)!)).toEqual({ BoomBoys: 1, 'Iron Wing': 1 })

    player.clock({ game: BOOMBOYS_3, clock: 5000, step: false, speed: 0 })
    await eventually(async () => (await matchOf(BOOMBOYS_3)).status).toBe(
      'finished',
    )
    const match = await matchOf(BOOMBOYS_2)
    expect(
      match.games.map(({ number, id, hasStats }) => [number, id, hasStats]),
    ).toEqual([
      [1, BOOMBOYS_1, true],
      [2, BOOMBOYS_2, false],
      [3, BOOMBOYS_3, true],
    ])
    expect(winnersOf(match)).toEqual(['BoomBoys', 'Iron Wing', 'BoomBoys'])
    expect(match.games[1]).toMatchObject({ killsRadiant: 11, killsDire: 36 })
    expect(await alertedIds()).toContain(match.id)
  })

  test('a cut source leaves its game unfinished and ageing, and it goes on when the source is back', async () => {
    const { player, backend, gameOf } = await followPlayer({
      game: SPIRIT_2,
      clock: 600,
      speed: 0,
    })
    await eventually(async () => (await gameOf(SPIRIT_2)).status).toBe('live')
    player.override({ route: 'GetLiveLeagueGames', status: 503, body: '' })
    await eventually(() => backend.json('/health')).toMatchObject({
      sources: { liveGames: { error: 'GetLiveLeagueGames answered HTTP 503' } },
    })
    const atCut = await gameOf(SPIRIT_2)

    // Each retry waits twelve periods, so this is twice the time that ends an absent game.
    const asked = player.requests.GetLiveLeagueGames!
    await eventually(() => player.requests.GetLiveLeagueGames).toBeGreaterThan(
      asked + 24,
    )
    expect(await gameOf(SPIRIT_2)).toEqual(atCut)

    player.clock({ game: SPIRIT_2, clock: 900 })
    player.override({ route: 'GetLiveLeagueGames' })
    await eventually(
      async () => (await gameOf(SPIRIT_2)).clockSec,
    ).toBeGreaterThan(atCut.clockSec)
    const back = await gameOf(SPIRIT_2)
    expect([back.status, back.updatedAt > atCut.updatedAt]).toEqual([
      'live',
      true,
    ])
  })

  test('case 14: a kill -9 in mid-game loses nothing and repeats nothing', async () => {
    const player = await startFeedPlayer({
      game: SPIRIT_2,
      clock: -60,
      step: true,
    })
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'lmt-kill-'))
    const env = { ...player.env, DATA_DIR, SOURCE_POLL_MS: '10' }
    let backend = await startBackendProcess({ env })
    onTestFinished(async () => {
      await Promise.all([backend.kill(), player.close()])
      rmSync(DATA_DIR, { recursive: true })
    })
    const read = () => backend.json<GameView>(`/games/${SPIRIT_2}`)

    await eventually(async () => (await read()).clockSec).toBeGreaterThan(900)
    const before = await read()
    await backend.kill()
    backend = await startBackendProcess({ env })
    await eventually(async () => (await read()).status).toBe('finished')

    const [after, truth] = [await read(), readTruth(SPIRIT_2)]
    const kills = (game: GameView) =>
      game.log.filter(({ type }) => type === 'kill')
    expect(after.matchId).toBe(before.matchId)
    expect(kills(after)).toEqual(expect.arrayContaining(kills(before)))
    expect(kills(after)).toHaveLength(
      truth.players.reduce((sum, { deaths }) => sum + deaths, 0),
    )
    expect(countOf(after, 'building')).toBe(truth.buildings.length)
    expect(after.graph.map(({ minute }) => minute)).toEqual([
      ...after.graph.keys(),
    ])
  })
})
