import type { GameView } from '@lmt/core/api/game'
import type {
  FeaturedReply,
  MatchPage,
  MatchView,
  SearchReply,
} from '@lmt/core/api/matches'
import { DAY_MS } from '@lmt/core/time'
import { describe, expect, it, onTestFinished } from 'vitest'
import { createScriptedSource } from '../../src/sources/scripted'
import { startTestBackend } from '../support/backend'

const eventually = <T>(read: () => Promise<T>) =>
  expect.poll(read, { timeout: 30_000 })

async function startStandIn(source = createScriptedSource()) {
  const { json, stop } = await startTestBackend({ source })
  onTestFinished(stop)
  return {
    source,
    json,
    game: ({ id }: { id: string }) => json<GameView>(`/games/${id}`),
    matches: async (status: MatchView['status']) =>
      (await json<MatchPage>(`/matches?status=${status}`)).matches,
  }
}

describe('the stand-in', () => {
  it('shows the totals, kills, players and buildings that a test sets', async () => {
    const { source, game } = await startStandIn()
    const scripted = source.addMatch().startGame({ clock: 'held' })
    await eventually(() => game(scripted)).toMatchObject({
      status: 'live',
      clockSec: 600,
    })

    scripted
      .setClock(615)
      .setNetWorth({ radiant: 40_000, dire: 35_500 })
      .setKills({ radiant: 3, dire: 7 })
      .setPlayer('dire', 4, { name: 'Newcomer' })
      .setBuilding('dire_mid_t1', { alive: false })
      .setRoshan(500)
    await eventually(() => game(scripted)).toMatchObject({
      clockSec: 615,
      killsRadiant: 3,
      killsDire: 7,
      roshanRespawnSec: 500,
    })

    const { graph, players, buildings, log } = await game(scripted)
    expect(graph.at(-1)?.netWorthDiff).toBe(4500)
    expect(players.at(-1)?.name).toBe('Newcomer')
    expect(
      buildings.filter(({ alive }) => !alive).map(({ key }) => key),
    ).toEqual(['dire_mid_t1'])
    expect(log.filter(({ type }) => type === 'kill')).toHaveLength(10)
  })

  it('is Paused while its clock is held, and not while it runs', async () => {
    const { source, game } = await startStandIn()
    const scripted = source.addMatch().startGame()
    await eventually(
      async () => (await game(scripted)).clockSec,
    ).toBeGreaterThan(605)
    expect((await game(scripted)).paused).toBe(false)

    scripted.holdClock()
    await eventually(() => game(scripted)).toMatchObject({ paused: true })
    scripted.runClock()
    await eventually(() => game(scripted)).toMatchObject({ paused: false })
  })

  it('has games with any number of bans, and a draft that moves on', async () => {
    const { source, game } = await startStandIn()
    const games = ([0, 10, 12, 14] as const).map((bans) =>
      source.addMatch().startGame({ bans }),
    )
    await eventually(() =>
      Promise.all(games.map(async (one) => (await game(one)).bans.length)),
    ).toEqual([0, 10, 12, 14])

    const drafting = source.addMatch().startDraft({ steps: 2 })
    await eventually(() => game(drafting)).toMatchObject({
      status: 'draft',
      bans: [{ order: 0 }, { order: 1 }],
    })
    drafting.setDraft(9)
    await eventually(() => game(drafting)).toMatchObject({
      picks: [{ order: 7 }, { order: 8 }],
    })
    drafting.play({ clockSec: 5 })
    await eventually(() => game(drafting)).toMatchObject({ status: 'live' })
  })

  it('takes a match from scheduled to live, and through its games to the end', async () => {
    const { source, game, matches } = await startStandIn()
    const match = source.addMatch()
    await eventually(() => matches('scheduled')).toHaveLength(1)
    match.setStatus('live')
    await eventually(() => matches('live')).toHaveLength(1)

    const first = match.startGame()
    await eventually(() => game(first)).toMatchObject({
      number: 1,
      status: 'live',
    })
    first.end('radiant')
    const second = match.startGame({ radiant: first.teams.dire })
    await eventually(() => game(second)).toMatchObject({
      number: 2,
      status: 'live',
    })
    second.end('dire')
    await eventually(() => matches('finished')).toMatchObject([
      { scoreA: 2, scoreB: 0 },
    ])
  })

  it('cancels a match', async () => {
    const { source, matches } = await startStandIn()
    const [match] = [source.addMatch(), source.addMatch()]
    await eventually(() => matches('scheduled')).toHaveLength(2)
    match.setStatus('cancelled')
    await eventually(() => matches('cancelled')).toHaveLength(1)
  })

  it('has a result from three days ago, a team for "ab" and a featured event', async () => {
    const source = createScriptedSource()
    source.addFinishedMatch({
      league: source.addLeague({ isChampionship: true }),
    })
    const { json, matches } = await startStandIn(source)
    await eventually(() => matches('finished')).toMatchObject([
      { scoreA: 2, scoreB: 1 },
    ])

    const [match] = await matches('finished')
    expect(
      Math.round((Date.now() - Date.parse(match!.scheduledAt)) / DAY_MS),
    ).toBe(3)
    expect((await json<SearchReply>('/search?q=ab')).teams).toMatchObject([
      { name: 'Abyss Wardens' },
    ])
    expect(
      (await json<FeaturedReply>('/events/featured')).event?.groups,
    ).toMatchObject([
      { name: 'Group A', standings: [{ wins: 1 }, { losses: 1 }] },
    ])
  })

  it('stops delivering and resumes', async () => {
    const { source, json, game } = await startStandIn()
    const scripted = source.addMatch().startGame()
    await eventually(() => game(scripted)).toMatchObject({ status: 'live' })

    source.stopDelivering()
    await eventually(async () =>
      JSON.stringify(await json('/health')),
    ).toContain('The script stopped delivering')
    scripted.setClock(5000, 'held')
    expect((await game(scripted)).clockSec).toBeLessThan(5000)
    source.resumeDelivering()
    await eventually(() => game(scripted)).toMatchObject({
      status: 'live',
      clockSec: 5000,
    })
  })
})
