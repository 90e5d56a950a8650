import fastify from 'fastify'
import { expect, test } from 'vitest'
import {
  limitWrites,
  WRITE_LIMITS,
} from '../../src/alerts/installs/writeLimits'

test('an address that floods under ever new install ids is refused, and no other is', async () => {
  const app = fastify()
  await limitWrites(app)
  app.put('/', async () => 'saved')
  const write = (install: number, remoteAddress = '127.0.0.1') =>
    app.inject({
      method: 'PUT',
      url: '/',
      remoteAddress,
      headers: { 'x-install-id': String(install) },
    })

  const allowed = await Promise.all(
    Array.from({ length: WRITE_LIMITS.address }, (_, install) =>
      write(install),
    ),
  )
  expect(allowed.filter(({ statusCode }) => statusCode !== 200)).toEqual([])
  expect((await write(-1)).json()).toMatchObject({
    statusCode: 429,
    message: expect.stringContaining('this address'),
  })
  expect((await write(-1, '127.0.0.2')).statusCode).toBe(200)
})
