import { once } from 'node:events'
import { Agent, get, type IncomingMessage } from 'node:http'
import { connect } from 'node:net'
import { buffer } from 'node:stream/consumers'
import { brotliDecompressSync, gunzipSync } from 'node:zlib'
import { cursorOf } from '@lmt/core/feed/fold'
import { beforeAll, describe, expect, it } from 'vitest'
import { Snapshot } from '../../src/api/polls/snapshot'
import { encodeJson } from '../../src/api/polls/encoded'
import { Story } from '../store/story'
import { until } from '../support/until'
import { serveStore, type Served } from './serve'

let api: Served
const story = new Story().startGame(600).play(120)
const agent = new Agent({ keepAlive: true, maxSockets: 1 })
beforeAll(async () => {
  api = await serveStore()
  await api.save(story)
  return api.close
})

/** As it is on the wire, which `fetch` hides. */
async function rawGet(path: string, headers = {}) {
  const request = get(api.url + path, { agent, headers })
  const [response] = (await once(request, 'response')) as [IncomingMessage]
  return {
    status: response.statusCode,
    headers: response.headers,
    headerBytes:
      'HTTP/1.1 200 OK\r\n'.length + response.rawHeaders.join('..').length + 4,
    body: await buffer(response),
    isReused: request.reusedSocket,
  }
}

describe('a poll', () => {
  it('has under 250 bytes of headers, on a connection that stays open', async () => {
    const feed = `/matches/${story.id}/feed?after=${cursorOf(story.state)}`
    await rawGet(feed)
    for (const path of [feed, '/live/feed', `/games/${story.gameId}`]) {
      const reply = await rawGet(path, { 'accept-encoding': 'gzip' })
      expect(reply.headerBytes).toBeLessThan(250)
      expect(reply.isReused).toBe(true)
    }
    expect(api.app.server.keepAliveTimeout).toBeGreaterThan(30_000)
  })

  it('is compressed as the client allows', async () => {
    const ask = (accepted: string) =>
      rawGet(`/games/${story.gameId}`, { 'accept-encoding': accepted })
    const plain = await ask('')
    expect(plain.headers.vary).toBe('Accept-Encoding')
    expect(brotliDecompressSync((await ask('gzip, br')).body)).toEqual(
      plain.body,
    )
    expect(gunzipSync((await ask('br;q=0, gzip;q=0.5')).body)).toEqual(
      plain.body,
    )
    expect((await ask('gzip;q=0.0, deflate')).body).toEqual(plain.body)
  })

  it('is the same for every install, and is revalidated until it changes', async () => {
    const path = `/matches/${story.id}`
    const first = await rawGet(path, { 'x-install-id': crypto.randomUUID() })
    expect(first.headers['cache-control']).toBe('max-age=0, s-maxage=1')
    const again = {
      'if-none-match': first.headers.etag,
      'x-install-id': crypto.randomUUID(),
    }
    expect((await rawGet(path, again)).status).toBe(304)
    await api.save(story.play(1))
    expect((await rawGet(path, again)).status).toBe(200)
  })

  it('skips its route once the reply is ready', async () => {
    const counted = async () =>
      Number(
        /^polls_from_memory_total (\d+)/m.exec(
          await (await api.get('/metrics')).text(),
        )![1],
      )
    const before = await counted()
    for (let polls = 0; polls < 4; polls++) await rawGet('/live?again')
    expect((await counted()) - before).toBe(3)
  })

  it('lets history be cached only once it can no longer grow', async () => {
    const policy = async (to: number) =>
      (await rawGet(`/matches/${story.id}/history?to=${to}`)).headers[
        'cache-control'
      ]
    expect(await policy(story.state.time)).toBe('max-age=3600')
    expect(await policy(story.state.time + 1)).toBe('max-age=0, s-maxage=1')
  })
})

describe('bad input', () => {
  it.each([
    ['/matches/nothing', 404, 'There is no match nothing'],
    ['/matches/nothing/feed', 404, 'There is no match nothing'],
    ['/matches/nothing/history', 404, 'There is no match nothing'],
    ['/matches/a%00b', 400, 'id: must be a match id'],
    ['/matches/%E0%A4%A', 400, 'not a valid url'],
    ['/games/1', 404, 'There is no game 1'],
    ['/games/1/fold', 404, 'There is no game 1'],
    ["/games/1'", 400, 'id: must be a game id'],
    [`/games/${story.gameId}?at=soon`, 400, 'at: must be a whole number'],
    [`/games/${story.gameId}?at=-1`, 400, 'at: must be a whole number'],
    [`/games/${story.gameId}?at=1&at=2`, 400, 'at: '],
    [`/games/${story.gameId}?at=599`, 404, 'was not seen at 599 s'],
    [
      `/matches/${story.id}/history?from=2&to=1`,
      400,
      'from: must not be after',
    ],
    [`/matches/${story.id}/history?to=${'9'.repeat(20)}`, 400, 'to: must be'],
    [`/live/feed?tag=${'x'.repeat(101)}`, 400, 'tag: Too big'],
    ['/nothing?key=1', 404, 'There is no route GET /nothing'],
  ])('%s gets a %i that names the cause', async (path, statusCode, cause) => {
    const response = await api.get(path)
    expect(response.headers.get('cache-control')).toBe('no-store')
    expect(await response.json()).toEqual({
      statusCode,
      error: response.statusText,
      message: expect.stringContaining(cause),
    })
  })

  it('cannot grow the cache of replies without bound', () => {
    const { byUrl } = new Snapshot(api.store)
    const reply = encodeJson({}, '')
    for (let junk = 0; junk < 20_000; junk++)
      byUrl.set(`/live?${junk}`.padEnd(8000), reply)
    expect(byUrl.size).toBeLessThan(5000)
  })

  it('drops a client that piles up requests and never reads', async () => {
    const { port } = new URL(api.url)
    const accepted = once(api.app.server, 'connection')
    const client = connect(Number(port), '127.0.0.1')
      .pause()
      .on('error', () => {})
    const [socket] = await accepted
    client.write(
      `GET /games/${story.gameId} HTTP/1.1\r\nHost: x\r\n\r\n`.repeat(50_000),
    )
    await until(() => socket.destroyed)
    client.destroy()
    expect(socket.bytesWritten).toBeLessThan(2 ** 20)
    expect((await api.get('/live')).status).toBe(200)
  })
})
