import { gameViewSchema } from '@lmt/core/api/game'
import { gameShape } from '@lmt/core/feed/format'
import { gameView } from '@lmt/core/views/game'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import createError from 'http-errors'
import { z } from 'zod'
import type { Db } from '../../store/database'
import { currentGame, type Game } from '../../store/games'
import { readStateAtClock } from '../../store/history'
import { CHANGING } from '../cacheControl'
import { encodeJson, encodeLean, type Encoded } from '../polls/encoded'
import { requireRewind } from './matches'
import {
  gameParams,
  leanResponse,
  wholeNumber,
  type RouteOptions,
} from './schemas'

const gameQuery = z.object({
  at: wholeNumber('seconds', 9)
    .optional()
    .describe('Rewinds the game to this second of its clock'),
})

const encodeView = ({ series, header, detail }: Game): Encoded =>
  encodeJson(gameView(series, header, detail), CHANGING)

async function rewind(db: Db, game: Game, clockSec: number): Promise<Game> {
  const { series, header } = game
  await requireRewind(db, series.id)
  const state = await readStateAtClock(db, series.id, header.id, clockSec)
  const earlier = state && currentGame(state)
  if (earlier) return earlier
  throw createError(
    404,
    `Game ${header.id} was not seen at ${clockSec} s or earlier`,
  )
}

export const gameRoutes: FastifyPluginAsyncZod<RouteOptions> = async (
  app,
  { store: { db }, polls },
) => {
  app.get(
    '/games/:id',
    {
      schema: {
        summary: 'A whole game: draft, players, map, log and graph',
        params: gameParams,
        querystring: gameQuery,
        response: { 200: gameViewSchema },
      },
    },
    ({ params: { id }, query: { at = Infinity } }, reply) =>
      polls.answer(reply, async (snapshot) => {
        const game = await snapshot.game(id)
        if (at < game.header.clockSec)
          return encodeView(await rewind(db, game, at))
        return snapshot.encodeOnce(`game ${id}`, () => encodeView(game))
      }),
  )

  app.get(
    '/games/:id/fold',
    {
      schema: {
        summary: "A game's latest detail",
        params: gameParams,
        response: leanResponse('a gameShape'),
      },
    },
    ({ params: { id } }, reply) =>
      polls.answer(reply, async (snapshot) => {
        const { detail } = await snapshot.game(id)
        if (!detail)
          throw createError(404, `Only the result of game ${id} is known`)
        return snapshot.encodeOnce(`fold ${id}`, () =>
          encodeLean(gameShape, detail, CHANGING),
        )
      }),
  )
}
