import compress from '@fastify/compress'
import etag from '@fastify/etag'
import swagger from '@fastify/swagger'
import fastify, { type FastifyInstance } from 'fastify'
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod'
import manifest from '../../../package.json' with { type: 'json' }
import type { Feature } from '../runtime/context'
import type { Foundation } from '../foundation/open'
import { errorSender } from './errors'
import { createHttpServer } from './httpServer'
import { measure } from './metrics'
import { Polls } from './polls/polls'
import { gameRoutes } from './routes/games'
import { liveRoutes } from './routes/live'
import { matchRoutes } from './routes/matches'
import { matchFeedRoutes } from './routes/matchFeed'
import { statusRoutes } from './routes/status'
import { serveWebApp } from './webApp'

const BODY_LIMIT_BYTES = 16 * 1024

export async function createApp(
  foundation: Foundation,
  features: Feature[],
  webRoot: string,
): Promise<FastifyInstance> {
  const { store, context } = foundation
  const polls = new Polls(store, context.metrics)
  const sendError = errorSender(context.log)
  const app = fastify({
    serverFactory: (route) =>
      createHttpServer((request, response) => {
        if (!polls.tryAnswer(request, response)) route(request, response)
      }),
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: ['loopback', 'uniquelocal'],
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: sendError,
  })
  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(sendError)
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('X-Content-Type-Options', 'nosniff')
  })
  measure(app, foundation)
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Live Match Tracker', version: manifest.version },
    },
    transform: jsonSchemaTransform,
  })
  await app.register(etag, { weak: true })
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
  })

  await app.register(statusRoutes, foundation)
  for (const routes of [liveRoutes, matchRoutes, matchFeedRoutes, gameRoutes])
    await app.register(routes, { store, polls, isDemo: context.isDemo })
  for (const { routes } of features) if (routes) await app.register(routes)
  await serveWebApp(app, webRoot)
  return app
}
