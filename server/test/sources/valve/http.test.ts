import { createServer, type RequestListener } from 'node:http'
import { inspect } from 'node:util'
import { HOUR_MS } from '@lmt/core/time'
import { expect, onTestFinished, test } from 'vitest'
import { Host } from '../../../src/sources/valve/http'
import { listenOnLoopback } from '../../support/loopback'

const KEY = 'SECRET0123'
const ROUTE = 'IDOTA2Match_570/GetLiveLeagueGames/v1'

async function hostOf(answer: RequestListener, timeoutMs = 30_000) {
  const urls: string[] = []
  const server = createServer((request, response) => {
    urls.push(request.url!)
    answer(request, response)
  })
  const { url: baseUrl } = await listenOnLoopback(server)
  onTestFinished(() => server.close().closeAllConnections())
  return {
    urls,
    host: new Host({ baseUrl, key: KEY, timeoutMs, pollMs: 5000 }),
  }
}

test('a call carries the key, and a byte-order mark is dropped', async () => {
  const { host, urls } = await hostOf((_, response) => response.end('\ufeff{}'))
  expect(await host.get(ROUTE, { ids: '1' })).toBe('{}')
  expect(urls).toEqual([`/${ROUTE}?ids=1&key=${KEY}`])
})

const endless: RequestListener = (_, response) => {
  const write = () => response.write(Buffer.alloc(1 << 20))
  response.on('drain', write)
  write()
}

test.each<[string, RequestListener, number?]>([
  [
    'rejected STEAM_API_KEY (HTTP 403)',
    (request, response) => response.writeHead(403).end(request.url),
  ],
  ['answered HTTP 502', (_, response) => response.writeHead(502).end()],
  [
    'could not be reached (UND_ERR_SOCKET)',
    (request) => request.socket.destroy(),
  ],
  ['did not answer within 0.05 s', () => {}, 50],
  ['did not answer within 0.1 s', (_, response) => response.write('{'), 100],
  ['sent more than 32 MB', endless],
])(
  'a failure is named, without the key or a retry: %s',
  async (reason, answer, timeoutMs) => {
    const { host, urls } = await hostOf(answer, timeoutMs)
    const error = await host.get(ROUTE).catch((error) => error)
    expect(error.message).toBe(`GetLiveLeagueGames ${reason}`)
    expect(inspect(error, { depth: null })).not.toContain(KEY)
    expect(urls.length).toBeLessThanOrEqual(1)
  },
)

test.each([
  ['in seconds', '300'],
  ['as a date', new Date(Date.now() + HOUR_MS).toUTCString()],
])(
  'after a 429, nothing is asked until a Retry-After %s has passed',
  async (_form, after) => {
    const { host, urls } = await hostOf((_, response) =>
      response.writeHead(429, { 'Retry-After': after }).end(),
    )
    await expect(host.get(ROUTE)).rejects.toThrow('rate limited')
    await expect(host.get(ROUTE)).rejects.toThrow('rate limited')
    expect(urls).toHaveLength(1)
  },
)

test('calls under way can be abandoned', async () => {
  const { host } = await hostOf(() => host.abandonCalls())
  await expect(host.get(ROUTE)).rejects.toThrow('AbortError')
})
