import rateLimit from '@fastify/rate-limit'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import createError from 'http-errors'

/** A minute's writes. An install can send every follow again, and thousands of fans can share a carrier's address. */
export const WRITE_LIMITS = { install: 600, address: 10_000 }

/** Limits every route of the given scope. Each backend of a group counts for itself. */
export async function limitWrites(scope: FastifyInstance): Promise<void> {
  await scope.register(rateLimit, { global: false, timeWindow: '1 minute' })
  const counters = Object.entries({
    // First, so that one flooding install does not use up its neighbours' share.
    install: scope.createRateLimit({
      max: WRITE_LIMITS.install,
      keyGenerator: ({ headers }: FastifyRequest) =>
        String(headers['x-install-id']).toLowerCase(),
    }),
    address: scope.createRateLimit({ max: WRITE_LIMITS.address }),
  })

  scope.addHook('preHandler', async (request, reply) => {
    for (const [sender, count] of counters) {
      const limit = await count(request)
      if (limit.isAllowed || !limit.isExceeded) continue
      reply.header('retry-after', limit.ttlInSeconds)
      throw createError(
        429,
        `Too many writes from this ${sender}: the limit is ${limit.max} a minute`,
      )
    }
  })
}
