import type { MatchView } from '@lmt/core/api/matches'
import { LOCAL_PUSH_TOKEN } from '@lmt/core/model/follow'
import { expect, onTestFinished, test, vi } from 'vitest'
import { startTestBackend } from '../support/backend'
import { describeOnBothOnDisk } from '../support/databases'
import { status } from '../support/pushRelay'
import { fanOf } from './support/fans'
import { eventually, startStandIn } from './support/standIn'

type Live = { matches: MatchView[] }

async function newFollower(
  url: string,
  pushToken: string,
  ...targets: string[]
) {
  const fan = fanOf(url)
  await fan.install({ pushToken })
  for (const target of targets)
    await fan.follow(...(target.split('/') as [string, string]))
  return fan
}

describeOnBothOnDisk('delivering alerts', (newDatabase, isShared) => {
  test('case 25: live, absent, live again, a second sender and a restart make one push', async () => {
    const { source, match, relay, backend, addBackend } = await startStandIn(
      await newDatabase(),
    )
    if (isShared) await addBackend()
    const fan = await newFollower(backend.url, 'abc', 'team/1001', 'league/101')

    match.startDraft()
    await eventually(() => expect(relay.calls).toHaveLength(1))
    const { matches } = await eventually(async () => {
      const live = await backend.json<Live>('/live')
      expect(live.matches).toHaveLength(1)
      return live
    })
    expect(relay.calls).toEqual([
      {
        matchId: matches[0]!.id,
        title: 'Abyss Wardens vs Copper Foxes',
        body: 'Live now: Harbor League',
        expiresAt: expect.stringMatching(/Z$/),
        recipients: [{ installId: fan.installId, pushToken: 'abc' }],
      },
    ])

    const absence = vi.spyOn(match, 'deliver').mockReturnValue([])
    await eventually(() => expect(absence.mock.calls.length).toBeGreaterThan(5))
    absence.mockRestore()
    await backend.stop()
    await addBackend()

    // Alerts leave in order, so a repeat would come before the next match's.
    source.addMatch().startDraft()
    await eventually(() =>
      expect(relay.calls.at(-1)!.title).toContain('Night Herons'),
    )
    expect(relay.calls).toHaveLength(2)
  })

  test('case 26: an unfollow that arrives before the match starts leaves no push', async () => {
    const { match, relay, backend } = await startStandIn(await newDatabase())
    const leaver = await newFollower(backend.url, 'abc', 'team/1001')
    const stayer = await newFollower(backend.url, 'def', 'team/1001')
    await leaver.unfollow('team', '1001')
    match.setStatus('live')
    await eventually(() =>
      expect(relay.installIds()).toEqual([stayer.installId]),
    )
  })
})

test('a relay that is down, then busy, gets the alert in the end, and /health tells', async () => {
  const { match, relay, backend } = await startStandIn()
  await newFollower(backend.url, 'abc', 'team/1002')
  const health = async () =>
    (await backend.json<{ sources: { push: unknown } }>('/health')).sources.push
  await relay.stop()
  match.startDraft()
  await eventually(async () =>
    expect(await health()).toMatchObject({
      error: expect.stringContaining('ECONNREFUSED'),
    }),
  )

  relay.answers.push(status(429))
  await relay.restart()
  await eventually(async () =>
    expect(await health()).toMatchObject({ error: null }),
  )
  expect(relay.calls).toEqual([relay.calls[0], relay.calls[0]])
})

test('the demo holds a push for the local gateway, which collects it once', async () => {
  const { match, backend } = await startStandIn()
  const fan = await newFollower(backend.url, LOCAL_PUSH_TOKEN, 'team/1001')
  const other = await newFollower(backend.url, LOCAL_PUSH_TOKEN)
  const collect = async ({ call }: typeof fan) =>
    (await call('POST', '/demo/pushes', {})).json()
  match.startDraft()
  await eventually(async () => {
    expect(await collect(other)).toEqual({ pushes: [] })
    expect(await collect(fan)).toMatchObject({
      pushes: [{ title: 'Abyss Wardens vs Copper Foxes' }],
    })
  })
  expect(await collect(fan)).toEqual({ pushes: [] })
})

test('with a Steam key there is no demo route', async () => {
  const backend = await startTestBackend({
    env: { STEAM_API_KEY: 'key', DOTA_WEB_API_URL: 'http://127.0.0.1:0' },
  })
  onTestFinished(backend.stop)
  expect(
    (await fanOf(backend.url).call('POST', '/demo/pushes', {})).status,
  ).toBe(404)
})
