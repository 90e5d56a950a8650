import { readFile } from 'node:fs/promises'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { packagePath } from '../../src/paths'
import { createRelay } from '../../src/streams/relay'
import { download } from '../../src/streams/relay/download'
import { createResolver } from '../../src/streams/relay/resolver'
import { startCastOrigin, type CastOrigin } from '../support/castOrigin'

let origin: CastOrigin
let relay
const newRelay = (cacheBytes?) =>
  createRelay(
    { resolve: createResolver(origin.resolver), download },
    cacheBytes,
  )

beforeEach(async () => {
  origin = await startCastOrigin(['cast', 'mute'])
  relay = newRelay()
})
afterEach(() => origin.close())

const entries = (playlist) =>
  playlist.split('\n').filter((line) => line && !line.startsWith('#'))
const file = async (rendition, name, from = relay) =>
  (await from.file({ channel: 'cast', rendition, file: name })).bytes
const serve = (path, ...lines) =>
  origin.files.set(`cast/${path}`, ['#EXTM3U', ...lines].join('\r\n'))

describe('a looping fMP4 cast', () => {
  test('is offered by height, and capped for data saver', async () => {
    expect(await relay.offer('cast')).toMatchObject({
      videos: [{ height: 360 }, { height: 480 }, { height: 720 }],
      audioKbps: 32,
    })
    const upTo = async (height) =>
      entries(await relay.videoMaster('cast', height))
    expect(await upTo(480)).toEqual(['480p/index.m3u8', '360p/index.m3u8'])
    expect(await upTo(160)).toEqual(['360p/index.m3u8'])
  })

  test('case 23: without an audio rendition, audio is refused and no media is fetched', async () => {
    await expect(relay.audioMaster('mute')).rejects.toMatchObject({
      status: 404,
      message: 'Audio-only not offered for this stream',
    })
    expect(relay.mediaOf('mute')).toBe('videoOnly')
    expect(origin.requests).toEqual(['mute/master.m3u8'])
  })

  test('500 listeners cost one resolve and one fetch of a segment', async () => {
    const name = entries(await relay.playlist('cast', 'audio')).at(-1)
    const copies = await Promise.all(
      Array.from({ length: 500 }, () => file('audio', name)),
    )
    const path = `audio/${parseInt(name) % 8}.m4s`
    expect(copies[499]).toEqual(
      await readFile(packagePath(`server/media/${path}`)),
    )
    expect(origin.requests.filter((r) => /m4s|master/.test(r))).toEqual([
      'cast/master.m3u8',
      `cast/${path}`,
    ])
  })

  test('names from one backend work on another that has resolved nothing', async () => {
    const playlist = await relay.playlist('cast', '360p')
    const header = /MAP:URI="(.+)"/.exec(playlist)![1]
    for (const name of [header, entries(playlist).at(-1)])
      expect(await file('360p', name, newRelay())).toEqual(
        await file('360p', name),
      )
  })

  test('expired addresses are resolved again, unseen by the viewer', async () => {
    const name = entries(await relay.playlist('cast', 'audio')).at(-1)
    await origin.expire()
    expect((await file('audio', name)).length).toBeGreaterThan(0)
  })

  test('a failing origin is a 502 that passes when it is back', async () => {
    await relay.offer('cast')
    origin.setTrouble('down')
    await expect(relay.playlist('cast', 'audio')).rejects.toMatchObject({
      status: 502,
      message: "The cast's server answered 503",
    })
    origin.setTrouble(null)
    expect(entries(await relay.playlist('cast', 'audio'))).toHaveLength(15)
  })

  test('the cache stays under its cap', async () => {
    const small = newRelay(30_000)
    for (const name of entries(await small.playlist('cast', '720p')))
      await file('720p', name, small)
    expect(small.cachedBytes()).toBeGreaterThan(0)
    expect(small.cachedBytes()).toBeLessThanOrEqual(30_000)
  })
})

describe("a TS cast in Twitch's style", () => {
  beforeEach(() => {
    serve(
      'master.m3u8',
      `#EXT-X-TWITCH-INFO:NODE="${origin.url}",USER-IP="192.0.2.7"`,
      `#EXT-X-SESSION-DATA:DATA-ID="NODE",VALUE="${origin.url}"`,
      '#EXT-X-STREAM-INF:BANDWIDTH=160000,CODECS="mp4a.40.2",VIDEO="odd_name"',
      'sound.m3u8',
      '#EXT-X-STREAM-INF:BANDWIDTH=3420000,RESOLUTION=1280x720,FRAME-RATE=60.000,CODECS="avc1.4D401F,mp4a.40.2",VIDEO="audio_only"',
      'big.m3u8',
    )
    serve(
      'sound.m3u8',
      '#EXT-X-TARGETDURATION:2',
      '#EXT-X-MEDIA-SEQUENCE:70',
      '#EXT-X-DISCONTINUITY-SEQUENCE:4',
      `#EXT-X-DATERANGE:ID="a",START-DATE="2026-01-01T00:00:00Z",X-URL="${origin.url}"`,
      `#EXTINF:2.002,прямой эфир ${origin.url}`,
      'a.ts',
      '#EXT-X-DISCONTINUITY',
      '#EXT-X-KEY:METHOD=AES-128,URI="key"',
      '#EXTINF:3.6,live',
      '#EXT-X-BYTERANGE:4@2',
      'b.ts',
      '#EXTINF:2,',
      'data:,local',
      `#EXT-X-TWITCH-PREFETCH:${origin.url}/c.ts`,
    )
    for (const name of ['a.ts', 'b.ts', 'key'])
      origin.files.set(`cast/${name}`, `<${name} bytes>`)
  })

  test('has its audio found by codecs, and shows nothing of the origin', async () => {
    const playlists = await Promise.all([
      relay.audioMaster('cast'),
      relay.videoMaster('cast', Infinity),
      relay.playlist('cast', 'audio'),
    ])
    expect(playlists.map(entries)).toEqual([
      ['audio/index.m3u8'],
      ['720p60/index.m3u8'],
      ['70.ts', '71.ts', '72.ts'],
    ])
    expect(playlists.join()).not.toMatch(
      /127\.0|192\.0|secret|TWITCH|DATERANGE/,
    )
    expect(playlists[2]).toMatch(
      /TARGETDURATION:4\n.*SEQUENCE:70\n.*SEQUENCE:4\n[^]*DISCONTINUITY\n/,
    )
  })

  test('has its segments, byte ranges and keys relayed', async () => {
    const key = /KEY:.*URI="(.+)"/.exec(await relay.playlist('cast', 'audio'))!
    const read = async (name) => String(await file('audio', name))
    expect(await read('70.ts')).toBe('<a.ts bytes>')
    expect(await read('71.ts')).toBe('.ts ')
    expect(await read(key[1])).toBe('<key bytes>')
  })

  test('gives nothing that its playlist does not name on the web', async () => {
    await expect(file('audio', 'a.ts')).rejects.toMatchObject({ status: 404 })
    await expect(file('999p', '70.ts')).rejects.toMatchObject({ status: 404 })
    await expect(file('audio', '72.ts')).rejects.toThrow('not on the web')
    expect(origin.requests).not.toContain('cast/a.ts')
  })

  test('still gives a segment that has just left the playlist', async () => {
    await relay.playlist('cast', 'audio')
    serve(
      'sound.m3u8',
      '#EXT-X-MEDIA-SEQUENCE:90',
      '#EXTINF:2,',
      'z.ts',
      '#EXT-X-ENDLIST',
    )
    await vi.waitFor(
      async () =>
        expect(await relay.playlist('cast', 'audio')).toContain('ENDLIST'),
      20_000,
    )
    expect(String(await file('audio', '70.ts'))).toBe('<a.ts bytes>')
  })
})

test('sound in a track of its own serves both watching and listening', async () => {
  serve(
    'master.m3u8',
    '#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="a",NAME="en",DEFAULT=YES,URI="audio/live.m3u8"',
    '#EXT-X-STREAM-INF:BANDWIDTH=1,RESOLUTION=640x360,CODECS="avc1.4d401f,mp4a.40.2",AUDIO="a"',
    '360p/live.m3u8',
  )
  expect(await relay.videoMaster('cast', 360)).toContain('"sound0/index.m3u8"')
  expect(entries(await relay.audioMaster('cast'))).toEqual([
    'sound0/index.m3u8',
  ])
  expect(entries(await relay.playlist('cast', 'sound0'))).toHaveLength(15)
})

test.each([
  ['<html>Not found</html>', 'could not be read'],
  ['', 'could not be read'],
  ['#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1', 'names nothing to play'],
  ['#EXTM3U\n'.padEnd(5_000_000, '#'), 'is over'],
])('junk master playlist %# is refused with its cause', async (body, cause) => {
  origin.files.set('cast/master.m3u8', body)
  await expect(relay.offer('cast')).rejects.toThrow(cause)
})
