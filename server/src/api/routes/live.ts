import { liveReplySchema } from '@lmt/core/api/matches'
import { liveListShape, mirrorMessage } from '@lmt/core/feed/messages'
import type { Mirror } from '@lmt/core/feed/mirror'
import type { LiveList } from '@lmt/core/model/live'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { z } from 'zod'
import { liveMatches, viewOf, type Board } from '../../store/board'
import { CHANGING } from '../cacheControl'
import { encodeJson, encodeLean } from '../polls/encoded'
import { Mirrors } from '../polls/mirrors'
import { leanResponse, token, type RouteOptions } from './schemas'

/** A few minutes of changes. */
const LISTS_KEPT = 64

export const liveRoutes: FastifyPluginAsyncZod<RouteOptions> = async (
  app,
  { store, polls, isDemo },
) => {
  const mirrors = new Mirrors(liveListShape, LISTS_KEPT)
  const mirrorOf = (board: Board): Mirror<LiveList> =>
    mirrors.remember({
      matches: liveMatches(board),
      featured: board.featured,
      isDemo,
    })
  // Every version is remembered, asked for or not: an app may have had it from another backend.
  let current = mirrorOf(store.board)
  store.on('change', (board) => (current = mirrorOf(board)))

  app.get(
    '/live',
    {
      schema: {
        summary: 'The live matches, most watched first',
        response: { 200: liveReplySchema },
      },
    },
    (_request, reply) =>
      polls.answer(reply, (snapshot) =>
        snapshot.encodeOnce('live', () => {
          const matches = current.value.matches.map(({ series }) =>
            viewOf(snapshot.board, series),
          )
          return encodeJson({ matches }, CHANGING)
        }),
      ),
  )

  app.get(
    '/live/feed',
    {
      schema: {
        summary: 'The Live list, as a patch to the version that `tag` names',
        querystring: z.object({ tag: token }),
        response: leanResponse('a mirrorMessage'),
      },
    },
    ({ query }, reply) =>
      polls.answer(reply, (snapshot) => {
        const tag = mirrors.known(query.tag)
        return snapshot.encodeOnce(`live/feed ${tag}`, () =>
          encodeLean(mirrorMessage, mirrors.update(tag, current), CHANGING),
        )
      }),
  )
}
