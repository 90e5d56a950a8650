import { streamsReplySchema } from '@lmt/core/api/streams'
import { CAST_MATCHES } from '@lmt/core/model/cast'
import { streamView } from '@lmt/core/views/stream'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import createError from 'http-errors'
import sortBy from 'lodash/sortBy'
import { publicFor } from '../api/cacheControl'
import { matchParams } from '../api/routes/schemas'
import type { Context } from '../runtime/context'

export const streamRoutes =
  ({ db, onAir }: Context): FastifyPluginAsyncZod =>
  async (app) => {
    const isStored = async (id: string): Promise<boolean> =>
      !!(await db
        .withTables<{ matches: { id: string } }>()
        .selectFrom('matches')
        .select('id')
        .where('id', '=', id)
        .executeTakeFirst())

    app.get(
      '/matches/:id/streams',
      {
        schema: {
          summary: 'The casts of a match: those that name both teams first',
          params: matchParams,
          response: { 200: streamsReplySchema },
        },
      },
      async ({ params: { id } }, reply) => {
        const casts = onAir.casts().get(id)
        if (!casts && !(await isStored(id)))
          throw createError(404, `There is no match ${id}`)
        reply.header('Cache-Control', publicFor(5))
        return {
          streams: sortBy(
            casts,
            ({ matchedBy }) => CAST_MATCHES.indexOf(matchedBy),
            ({ viewers }) => -viewers,
          ).map((cast) => streamView(id, cast)),
        }
      },
    )
  }
