import {
  featuredReplySchema,
  leagueReplySchema,
  matchPageSchema,
  searchReplySchema,
  teamReplySchema,
  type MatchView,
} from '@lmt/core/api/matches'
import type { League, Series } from '@lmt/core/model/series'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import { CHANGING } from '../api/cacheControl'
import type { OnAir } from '../runtime/context'
import type { LeagueInfo } from '../sources/source'
import type { Db } from '../store/database'
import { publicLeague, publicTeam } from '../tracker/directory'
import {
  idParamsSchema as params,
  requireLeague,
  requireTeam,
} from './directory'
import { readFeatured } from './featured'
import { matchesOf, ofLeagues, ofTeams } from './matchesOf'
import { pageQuerySchema, readPage } from './paging'
import { search, searchQuerySchema } from './search'

const PAGE_QUOTA = { live: 50, scheduled: 30, finished: 50 }

export const listRoutes: FastifyPluginAsyncZod<{
  db: Db
  onAir: OnAir
}> = async (app, { db, onAir }) => {
  const views = (matches: Series[]): MatchView[] =>
    matches.map((series) => onAir.view(series))
  const leagueView = (league: LeagueInfo): League =>
    publicLeague(league, onAir.featured()?.id)

  app.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', CHANGING)
  })

  app.get(
    '/matches',
    {
      schema: {
        summary: 'A page of matches, by status and start time',
        querystring: pageQuerySchema,
        response: { 200: matchPageSchema },
      },
    },
    async ({ query }) => {
      const { matches, next } = await readPage(db, query)
      return { matches: views(matches), next }
    },
  )

  app.get(
    '/search',
    {
      schema: {
        summary: 'Teams, leagues and matches by name, best match first',
        querystring: searchQuerySchema,
        response: { 200: searchReplySchema },
      },
    },
    async ({ query }) => {
      const { teams, leagues, matches } = await search(db, query.q)
      return {
        teams: teams.map(publicTeam),
        leagues: leagues.map(leagueView),
        matches: views(matches),
      }
    },
  )

  app.get(
    '/teams/:id',
    {
      schema: {
        summary: 'A team, with its live, upcoming and recent matches',
        params,
        response: { 200: teamReplySchema },
      },
    },
    async ({ params: { id } }) => ({
      team: publicTeam(await requireTeam(db, id)),
      matches: views(await matchesOf(db, ofTeams([id]), PAGE_QUOTA)),
    }),
  )

  app.get(
    '/leagues/:id',
    {
      schema: {
        summary: 'A league, with its live, upcoming and recent matches',
        params,
        response: { 200: leagueReplySchema },
      },
    },
    async ({ params: { id } }) => ({
      league: leagueView(await requireLeague(db, id)),
      matches: views(await matchesOf(db, ofLeagues([id]), PAGE_QUOTA)),
    }),
  )

  app.get(
    '/events/featured',
    {
      schema: {
        summary: 'The featured event, with its standings and matches',
        response: { 200: featuredReplySchema },
      },
    },
    async () => ({ event: await readFeatured(db, onAir) }),
  )
}
