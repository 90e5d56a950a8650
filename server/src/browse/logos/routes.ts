import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import createError from 'http-errors'
import { z } from 'zod'
import { IMMUTABLE, SETTLED } from '../../api/cacheControl'
import type { Db } from '../../store/database'
import { publicTeam } from '../../tracker/directory'
import { idParamsSchema, requireTeam } from '../directory'
import type { LogoCache } from './cache'
import { LOGO_SIZES } from './shrink'

const querystring = z.object({
  v: z.string().optional().describe("As in the team's `logoUrl`"),
  size: z.coerce
    .number('must be a number of pixels')
    .positive()
    .default(LOGO_SIZES[1])
    .describe(`In pixels. It becomes one of ${LOGO_SIZES.join(', ')}.`),
})

export const logoRoutes: FastifyPluginAsyncZod<{
  db: Db
  logos: LogoCache
}> = async (app, { db, logos }) => {
  app.get(
    '/teams/:id/logo',
    {
      schema: {
        summary: "A team's logo, as WebP",
        params: idParamsSchema,
        querystring,
      },
    },
    async ({ params: { id }, query: { v, size } }, reply) => {
      const team = await requireTeam(db, id)
      const { logoUrl } = publicTeam(team)
      if (!logoUrl) throw createError(404, `Team ${id} has no logo`)
      const image = await logos(team.logoSource, size).catch((error: Error) => {
        throw createError(502, `The logo cannot be used: ${error.message}`)
      })
      // A stored match can name an older version, which must not pin today's logo.
      const isCurrent = logoUrl.endsWith(`?v=${v}`)
      return reply
        .type('image/webp')
        .header('Cache-Control', isCurrent ? IMMUTABLE : SETTLED)
        .send(image)
    },
  )
}
