import { MINUTE_MS } from '@lmt/core/time'
import { expect, onTestFinished, test, vi } from 'vitest'
import { createScriptedSource } from '../../src/sources/scripted'
import { startTestBackend } from '../support/backend'
import { startCastOrigin } from '../support/castOrigin'
import { describeWithFeeds, startFeedPlayer } from '../support/feeds'

const until = (check) => vi.waitFor(check, { timeout: 30_000, interval: 25 })

async function start(options, team) {
  const backend = await startTestBackend(options)
  onTestFinished(() => backend.stop())
  const match = await until(async () => {
    const { matches } = await backend.json('/live')
    const found = matches.find(({ teamA, teamB }) =>
      [teamA.name, teamB.name].includes(team),
    )
    expect(found).toBeDefined()
    return found
  })
  const streams = async () =>
    (await backend.json(`/matches/${match.id}/streams`)).streams
  const listed = (count) =>
    until(async () => {
      const found = await streams()
      expect(found).toHaveLength(count)
      return found
    })
  return { ...backend, match, streams, listed }
}

/** Follows a master playlist to its last segment, as a player would. */
async function play(url) {
  const response = await fetch(url)
  expect(response.status).toBe(200)
  if (!url.includes('.m3u8')) return response
  const last = (await response.text()).trim().split('\n').at(-1)
  return play(new URL(last, url).href)
}

async function startDemo() {
  const source = createScriptedSource()
  const game = source.addMatch({ bestOf: 1 }).startGame()
  return { game, ...(await start({ source }, 'Abyss Wardens')) }
}

test('demo casts come in several languages and play, one without audio', async () => {
  const { url, get, listed, streams } = await startDemo()
  const casts = await listed(5)
  expect(casts.map(({ language }) => language).join()).toBe('en,ru,pt,es,en')
  for (const path of [casts[0].videoUrl, casts[0].audioUrl]) {
    const { headers } = await play(url + path)
    expect(headers.get('content-type')).toBe('video/mp4')
    expect(headers.get('cache-control')).toBe('public, max-age=60')
  }
  expect((await get(`/media/${casts[3].channel}/audio.m3u8`)).status).toBe(404)
  await until(async () =>
    expect((await streams())[3]).not.toHaveProperty('audioUrl'),
  )
})

test('casts stay for 15 minutes after a match ends', async () => {
  const { game, json, match, listed } = await startDemo()
  await listed(5)
  game.end('radiant')
  await until(async () =>
    expect((await json(`/matches/${match.id}`)).status).toBe('finished'),
  )
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 14 * MINUTE_MS })
  onTestFinished(() => void vi.useRealTimers())
  const lastSweep = async () => JSON.stringify(await json('/health'))
  const before = await lastSweep()
  await until(async () => expect(await lastSweep()).not.toBe(before))
  await listed(5)
  vi.setSystemTime(Date.now() + 2 * MINUTE_MS)
  await listed(0)
})

test('bad requests are refused with their cause', async () => {
  const { get, listed } = await startDemo()
  const [{ channel }] = await listed(5)
  for (const [path, status, cause] of [
    ['/matches/unknown/streams', 404, 'no match'],
    ['/matches/%00/streams', 400, 'match id'],
    ['/media/stranger/video.m3u8', 404, 'not casting'],
    ['/media/-flag', 400, 'channel'],
    [`/media/${channel}/video.m3u8?maxHeight=tall`, 400, 'maxHeight'],
    [`/media/${channel}/9p/index.m3u8`, 404, 'no such rendition'],
    [`/media/${channel}/audio/1.m4s`, 404, 'no such file'],
    [`/media/${channel}/audio/..%2Fmake.sh`, 400, 'file'],
  ]) {
    const response = await get(path)
    expect([path, response.status]).toEqual([path, status])
    expect((await response.json()).message).toContain(cause)
  }
})

describeWithFeeds('with Twitch and real games', () => {
  const cast = {
    user_login: 'caster',
    title: 'Spirit v Liquid',
    viewer_count: 700,
  }
  const other = {
    user_login: 'other',
    title: 'The International 2026: OG v Nigma',
    viewer_count: 9000,
  }

  async function startReal(env = {}) {
    const player = await startFeedPlayer({ game: 8944752572, clock: 600 })
    onTestFinished(() => player.close())
    player.streams([cast, other])
    const backend = await start(
      { env: { ...player.env, ...env } },
      'Team Liquid',
    )
    return { player, ...backend }
  }

  test("case 22: another pairing's cast is listed last, and is not in the viewer count", async () => {
    const { json, match, listed } = await startReal()
    expect(await listed(2)).toEqual([
      {
        id: 'caster',
        matchId: match.id,
        channel: 'caster',
        language: 'en',
        viewers: 700,
        isLive: true,
        matchedBy: 'teams',
        pageUrl: 'https://www.twitch.tv/caster',
      },
      expect.objectContaining({ channel: 'other', matchedBy: 'league' }),
    ])
    const { viewers } = await json(`/matches/${match.id}`)
    expect(viewers).toBeGreaterThanOrEqual(700)
    expect(viewers).toBeLessThan(9000)
  })

  test('a failed sweep drops nothing, and the next good one drops what went offline', async () => {
    const { player, json, listed, streams } = await startReal()
    await listed(2)
    player.override({ route: 'streams', status: 503, body: '' })
    player.streams([other])
    const asked = player.requests.streams
    await until(() =>
      expect(player.requests.streams).toBeGreaterThan(asked + 2),
    )
    expect(await streams()).toHaveLength(2)
    expect(JSON.stringify(await json('/health'))).toContain(
      'Twitch answered 503',
    )

    player.override({ route: 'streams' })
    expect(await listed(1)).toMatchObject([{ channel: 'other' }])
  })

  test('a cast is resolved when it is played, and relayed only while it is listed', async () => {
    const origin = await startCastOrigin(['caster'])
    onTestFinished(() => origin.close())
    const { player, url, get, listed } = await startReal({
      MEDIA_RESOLVER: origin.resolver,
    })
    const [{ videoUrl }, unknown] = await listed(2)
    expect(origin.requests).toEqual([])
    await play(`${url}${videoUrl}?maxHeight=360`)
    expect(origin.requests.at(-1)).toMatch(/^caster\/360p\/\d\.m4s$/)

    const failure = await get(unknown.videoUrl)
    expect(await failure.json()).toMatchObject({
      statusCode: 502,
      message: 'MEDIA_RESOLVER exited with code 1',
    })
    player.streams([])
    await listed(0)
    expect((await get(videoUrl)).status).toBe(404)
  })
})
