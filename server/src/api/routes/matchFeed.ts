import {
  castsShape,
  updateMessage,
  type Stretch,
} from '@lmt/core/feed/messages'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { z } from 'zod'
import { castsOf } from '../../store/board'
import { revisionsAfter } from '../../store/heldMatch'
import { CHANGING } from '../cacheControl'
import { encodeLean, type Encoded } from '../polls/encoded'
import { Mirrors } from '../polls/mirrors'
import { leanResponse, matchParams, token, type RouteOptions } from './schemas'

/** Several sweeps' worth, even with hundreds of matches being cast. */
const CAST_LISTS_KEPT = 2000
/** What an app that is keeping up can be behind by. It is not worth weighing against a fresh copy. */
const ORDINARY_POLL_REVISIONS = 4

export const matchFeedRoutes: FastifyPluginAsyncZod<RouteOptions> = async (
  app,
  { store, polls },
) => {
  const mirrors = new Mirrors(castsShape, CAST_LISTS_KEPT)
  store.on('change', ({ casts }) =>
    casts.forEach((list) => mirrors.remember(list)),
  )

  app.get(
    '/matches/:id/feed',
    {
      schema: {
        summary:
          'The revisions after a cursor, or a fresh copy if that is smaller',
        params: matchParams,
        querystring: z.object({ after: token, casts: token }),
        response: leanResponse('an updateMessage'),
      },
    },
    ({ params: { id }, query }, reply) =>
      polls.answer(reply, async (snapshot) => {
        const match = await snapshot.match(id)
        const casts = mirrors.remember(castsOf(snapshot.board, id))
        const castsTag = mirrors.known(query.casts)
        const encode = (cursor: string, stretch: Stretch): Encoded =>
          snapshot.encodeOnce(`feed ${id} ${cursor} ${castsTag}`, () =>
            encodeLean(
              updateMessage,
              { ...stretch, casts: mirrors.update(castsTag, casts) },
              CHANGING,
            ),
          )
        const freshCopy = (): Encoded =>
          encode('', { base: match.state, revisions: [] })

        const revisions = revisionsAfter(match, query.after)
        if (!revisions) return freshCopy()
        const steps = encode(query.after, { base: null, revisions })
        if (revisions.length <= ORDINARY_POLL_REVISIONS) return steps
        return steps.wireBytes <= freshCopy().wireBytes ? steps : freshCopy()
      }),
  )
}
