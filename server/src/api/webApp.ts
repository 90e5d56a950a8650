import { relative } from 'node:path'
import fastifyStatic from '@fastify/static'
import type { FastifyInstance, FastifyReply } from 'fastify'
import createError from 'http-errors'
import { IMMUTABLE, REVALIDATED } from './cacheControl'

/** The export names the files in these folders after their content. */
const HASHED_FOLDERS = /^(_expo|assets)[\\/]/

/** Serves the web build. The app does its own routing, so each of its pages is index.html. */
export async function serveWebApp(
  app: FastifyInstance,
  root: string,
): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    lastModified: false,
    setHeaders(response, path) {
      const isHashed = HASHED_FOLDERS.test(relative(root, path))
      response.setHeader('Cache-Control', isHashed ? IMMUTABLE : REVALIDATED)
      response.setHeader('Vary', 'Accept-Encoding')
    },
  })

  const sendPage = (_request: unknown, reply: FastifyReply): FastifyReply =>
    reply.sendFile('index.html')
  // Shared links are also fetched by programs that don't ask for HTML.
  app.get('/match/:id', { schema: { hide: true } }, sendPage)

  app.setNotFoundHandler((request, reply) => {
    const { method, url, headers } = request
    const isRead = method === 'GET' || method === 'HEAD'
    if (isRead && headers.accept?.includes('text/html'))
      return sendPage(request, reply)
    throw createError(404, `There is no route ${method} ${url.split('?')[0]}`)
  })
}
