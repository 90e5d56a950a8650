import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { z } from 'zod'
import { sourceHealthSchema } from '../../runtime/health'
import type { Foundation } from '../../foundation/open'
import { UNCACHED } from '../cacheControl'

const healthSchema = z.object({
  status: z.literal('ok'),
  isDemo: z.boolean(),
  isLeader: z
    .boolean()
    .describe('Only the leader of a group reads the sources'),
  sources: z.record(z.string(), sourceHealthSchema),
})

export const statusRoutes: FastifyPluginAsyncZod<Foundation> = async (
  app,
  { context: { isDemo, metrics }, health },
) => {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Whether the backend is up, and how each source is doing',
        response: { 200: healthSchema },
      },
    },
    async (_request, reply) => {
      reply.header('Cache-Control', UNCACHED)
      const { isLeader, sources } = health
      return { status: 'ok' as const, isDemo, isLeader, sources }
    },
  )

  app.get(
    '/metrics',
    { schema: { summary: 'Metrics for Prometheus' } },
    async (_request, reply) =>
      reply
        .header('Cache-Control', UNCACHED)
        .type(metrics.contentType)
        .send(await metrics.metrics()),
  )
}
