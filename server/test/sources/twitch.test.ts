import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { expect, onTestFinished, test } from 'vitest'
import { createTwitchSource } from '../../src/sources/twitch'
import { listenOnLoopback } from '../support/loopback'

const live = (login, fields = {}) => ({
  user_id: `id_${login}`,
  user_login: login,
  game_id: '29595',
  title: 'a title',
  tags: null,
  language: 'en',
  viewer_count: 5,
  ...fields,
})
const page = (data, cursor?) => [200, { data, pagination: { cursor } }]

/** Twitch's two hosts on loopback, with `streams` and any other route answered by the test. */
async function startTwitch(routes) {
  const calls: string[] = []
  let tokens = 0
  const answers = {
    token: () => [200, { access_token: `token${++tokens}` }],
    validate: () => [200, {}],
    ...routes,
  }
  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url!, 'http://twitch')
    await text(request)
    calls.push(pathname.slice(1))
    const [status, body, headers] = answers[pathname.slice(1)](
      searchParams,
      request.headers,
    )
    response.writeHead(status, headers).end(JSON.stringify(body))
  })
  const { url } = await listenOnLoopback(server)
  onTestFinished(() => void server.close())
  const source = createTwitchSource({
    TWITCH_CLIENT_ID: 'client',
    TWITCH_CLIENT_SECRET: 'hush',
    TWITCH_API_URL: url,
    TWITCH_AUTH_URL: url,
    SOURCE_POLL_MS: 100,
  })
  const streams = (listed = []) =>
    source.liveStreams(listed, new AbortController().signal)
  const sweep = async (listed?) =>
    (await streams(listed)).map(({ channel }) => channel)
  return { calls, streams, sweep }
}

test('pages are followed, and a stream on two of them is listed once', async () => {
  const { sweep, calls } = await startTwitch({
    streams: (query) =>
      query.has('after')
        ? page([live('b'), live('c')])
        : page([live('a'), live('b')], 'next'),
  })
  expect(await sweep()).toEqual(['a', 'b', 'c'])
  await sweep()
  expect(calls.filter((call) => call !== 'streams')).toEqual([
    'token',
    'validate',
  ])
})

test.each([
  ['an empty page', page([], 'fresh')],
  ['a repeated cursor', page([live('a')], 'next')],
])('paging stops at %s', async (_name, later) => {
  const { sweep, calls } = await startTwitch({
    streams: (query) =>
      query.has('after') ? later : page([live('a')], 'next'),
  })
  expect(await sweep()).toEqual(['a'])
  expect(calls.filter((call) => call === 'streams')).toHaveLength(2)
})

test('a listed stream that the pages miss is dropped only once that is confirmed', async () => {
  let pages = ['slipped', 'offline', 'switched'].map((login) => live(login))
  const asked: string[][] = []
  const { sweep } = await startTwitch({
    streams(query) {
      if (query.has('game_id')) return page(pages)
      asked.push([...query.getAll('user_id'), ...query.getAll('user_login')])
      return page([live('slipped'), live('switched', { game_id: '1' })])
    },
  })
  const listed = await sweep()
  pages = []
  expect(await sweep([...listed, 'stored'])).toEqual(['slipped'])
  expect(asked).toEqual([['id_slipped', 'id_offline', 'id_switched', 'stored']])
})

test('a refused token is replaced, and the call tried once more', async () => {
  let good = 'token2'
  const { sweep, calls } = await startTwitch({
    streams: (_query, { authorization }) =>
      authorization === `Bearer ${good}` ? page([live('a')]) : [401, {}],
  })
  expect(await sweep()).toEqual(['a'])
  good = 'none'
  calls.length = 0
  await expect(sweep()).rejects.toThrow('Twitch answered 401')
  expect(calls).toEqual(['streams', 'token', 'streams'])
})

test('after a 429 nothing is asked until the reset', async () => {
  const reset = Math.ceil(Date.now() / 1000) + 1
  const { sweep, calls } = await startTwitch({
    streams: () =>
      Date.now() < reset * 1000 - 20
        ? [429, {}, { 'Ratelimit-Reset': reset }]
        : page([live('a')]),
  })
  expect(await sweep()).toEqual(['a'])
  expect(calls.filter((call) => call === 'streams').length).toBeLessThan(3)
})

test('rejected credentials are named, and not quoted', async () => {
  const { sweep } = await startTwitch({
    token: () => [403, { message: 'hush' }],
  })
  await expect(sweep()).rejects.toThrow(
    /^Twitch rejected TWITCH_CLIENT_ID or TWITCH_CLIENT_SECRET \(403\)$/,
  )
})

test.each([[[500, {}]], [[200, null]], [[200, { data: 'junk' }]]])(
  'a later page of %j fails the whole sweep',
  async (bad) => {
    const { sweep } = await startTwitch({
      streams: (query) => (query.has('after') ? bad : page([live('a')], 'x')),
    })
    await expect(sweep()).rejects.toThrow('Twitch')
  },
)

test('an odd stream costs only itself, and a login is never an option or a path', async () => {
  const { streams } = await startTwitch({
    streams: () =>
      page([
        null,
        live('--version'),
        live('../up'),
        live('Odd', { title: null, language: '<b>', viewer_count: -1 }),
      ]),
  })
  expect(await streams()).toMatchObject([
    { channel: 'odd', title: '', language: 'other', viewers: 0 },
  ])
})

test('an oversized reply is refused', async () => {
  const { sweep } = await startTwitch({
    streams: () => page([live('a', { title: 'a'.repeat(5_000_000) })]),
  })
  await expect(sweep()).rejects.toThrow('Twitch sent more than 4 MB')
})
