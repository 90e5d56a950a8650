import {
  followBodySchema,
  installBodySchema,
  installHeadersSchema as headers,
  installReplySchema,
  targetSchema,
} from '@lmt/core/api/install'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { AlertsDb } from '../tables'
import { listFollows, removeFollow, saveFollow } from './follows'
import { saveInstall } from './installs'
import { limitWrites } from './writeLimits'

export const installRoutes: FastifyPluginAsyncZod<{ db: AlertsDb }> = async (
  app,
  { db },
) => {
  await limitWrites(app)

  app.put(
    '/install',
    {
      schema: {
        summary: "Save an install's push token and settings",
        headers,
        body: installBodySchema,
        response: { 200: installReplySchema },
      },
    },
    async (request) => {
      const installId = request.headers['x-install-id']
      await saveInstall(db, installId, request.body)
      return { follows: await listFollows(db, installId) }
    },
  )

  app.put(
    '/follows',
    {
      schema: {
        summary: 'Follow a team or league, or switch its alerts',
        headers,
        body: followBodySchema,
        response: { 200: followBodySchema },
      },
    },
    async (request) => {
      await saveFollow(db, request.headers['x-install-id'], request.body)
      return request.body
    },
  )

  app.delete(
    '/follows/:targetType/:targetId',
    {
      schema: {
        summary: 'Stop following a team or league',
        headers,
        params: targetSchema,
      },
      // Many clients label every call as JSON, and an empty JSON body would be refused.
      onRequest: async (request) => {
        delete request.headers['content-type']
      },
    },
    async (request, reply) => {
      await removeFollow(db, request.headers['x-install-id'], request.params)
      return reply.code(204).send()
    },
  )
}
