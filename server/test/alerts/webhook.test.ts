import { expect, onTestFinished, test } from 'vitest'
import { NotTakenError } from '../../src/alerts/relays/relay'
import { webhookRelay } from '../../src/alerts/relays/webhook'
import { startPushRelay, status } from '../support/pushRelay'

const CALL = {
  matchId: 'm1',
  title: '龙虎双鞭 vs Leviatán',
  body: 'Live now: Harbor League',
  expiresAt: '2026-08-13T10:15:00.000Z',
  recipients: [{ installId: 'i1', pushToken: 't1' }],
}

const relayThat: typeof startPushRelay = async (answer) => {
  const relay = await startPushRelay(answer)
  onTestFinished(relay.stop)
  return relay
}

test('the call is posted as JSON, and rejected tokens come back', async () => {
  const relay = await relayThat((reply) =>
    reply.end('{"invalidTokens":["t1"]}'),
  )
  expect(await webhookRelay(relay.url)(CALL)).toEqual(['t1'])
  expect(relay.calls).toEqual([CALL])
})

test.each(['', 'OK', 'null', '{}', '{"invalidTokens":"t1"}'])(
  'a 2xx with the body %j means taken',
  async (body) => {
    const relay = await relayThat((reply) => reply.writeHead(202).end(body))
    expect(await webhookRelay(relay.url)(CALL)).toEqual([])
  },
)

test.each([
  [429, '7', 7000],
  [429, '86400', 60_000],
  [503, 'Thu, 01 Jan 1970 00:00:00 GMT', 0],
  [503, 'soon', 0],
])('a %i with Retry-After %j may be repeated', async (code, after, waitMs) => {
  const relay = await relayThat(status(code, { 'retry-after': after }))
  const error = await webhookRelay(relay.url)(CALL).catch((e) => e)
  expect(error).toBeInstanceOf(NotTakenError)
  expect(error.retryAfterMs).toBe(waitMs)
})

test('a refused connection may be repeated, and the error holds no secret', async () => {
  const relay = await startPushRelay()
  await relay.stop()
  const error = await webhookRelay(`${relay.url}?key=s3cret`)(CALL).catch(
    (e) => e,
  )
  expect(error).toBeInstanceOf(NotTakenError)
  expect(error.message).toBe("The push relay can't be reached (ECONNREFUSED)")
})

test.each<[string, Parameters<typeof startPushRelay>[0]]>([
  ['a 500', status(500)],
  ['a 504', status(504)],
  ['a redirect', status(307, { location: '/push' })],
  ['a cut connection', (reply) => reply.destroy()],
  ['silence', () => {}],
])('%s may have arrived, so it is not repeated', async (_what, answer) => {
  const relay = await relayThat(answer)
  const error = await webhookRelay(relay.url, 2000)(CALL).catch((e) => e)
  expect(error.message).toMatch(/push relay (answered|did not answer)/)
  expect(error).not.toBeInstanceOf(NotTakenError)
  expect(relay.calls).toHaveLength(1)
})

test("a user and password in the relay's URL are sent as basic auth", async () => {
  let authorization
  const relay = await relayThat((reply) => {
    authorization = reply.req.headers.authorization
    reply.end()
  })
  await webhookRelay(relay.url.replace('//', '//lmt:pw@'))(CALL)
  expect(authorization).toBe(`Basic ${btoa('lmt:pw')}`)
})

test('an oversized 2xx means taken, and is not read', async () => {
  const invalidTokens = ['t1', 'a'.repeat(9_000_000)]
  const relay = await relayThat((reply) =>
    reply.end(JSON.stringify({ invalidTokens })),
  )
  expect(await webhookRelay(relay.url)(CALL)).toHaveLength(0)
})
