import { matchViewSchema } from '@lmt/core/api/matches'
import { stretchMessage } from '@lmt/core/feed/messages'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import createError from 'http-errors'
import { z } from 'zod'
import { viewOf } from '../../store/board'
import type { Db } from '../../store/database'
import { canRewind, readStretch } from '../../store/history'
import { REWIND_DAYS } from '../../store/prune'
import { CHANGING, SETTLED } from '../cacheControl'
import { encodeJson, encodeLean } from '../polls/encoded'
import {
  leanResponse,
  matchParams,
  wholeNumber,
  type RouteOptions,
} from './schemas'

const TIME_DIGITS = 14
const END_OF_TIME = 10 ** TIME_DIGITS
const time = wholeNumber('milliseconds since 1970', TIME_DIGITS)
const historyQuery = z
  .object({ from: time.optional(), to: time.optional() })
  .refine(({ from = 0, to = END_OF_TIME }) => from <= to, {
    path: ['from'],
    error: 'must not be after `to`',
  })

export async function requireRewind(db: Db, matchId: string): Promise<void> {
  if (await canRewind(db, matchId)) return
  throw createError(
    410,
    `Match ${matchId} can no longer be rewound: that data is kept for ${REWIND_DAYS} days`,
  )
}

export const matchRoutes: FastifyPluginAsyncZod<RouteOptions> = async (
  app,
  { store: { db }, polls },
) => {
  app.get(
    '/matches/:id',
    {
      schema: {
        summary: "A match, with its games' headers",
        params: matchParams,
        response: { 200: matchViewSchema },
      },
    },
    ({ params: { id } }, reply) =>
      polls.answer(reply, async (snapshot) => {
        const { state } = await snapshot.match(id)
        return snapshot.encodeOnce(`match ${id}`, () =>
          encodeJson(viewOf(snapshot.board, state.series), CHANGING),
        )
      }),
  )

  app.get(
    '/matches/:id/history',
    {
      schema: {
        summary: 'A match at `from`, and its revisions from there up to `to`',
        params: matchParams,
        querystring: historyQuery,
        response: leanResponse('a stretchMessage'),
      },
    },
    ({ params: { id }, query: { from = 0, to = END_OF_TIME } }, reply) =>
      polls.answer(reply, async (snapshot) => {
        const { state } = await snapshot.match(id)
        await requireRewind(db, id)
        const stretch = await readStretch(db, id, from, to)
        const isSettled = to <= state.time
        return encodeLean(
          stretchMessage,
          stretch,
          isSettled ? SETTLED : CHANGING,
        )
      }),
  )
}
