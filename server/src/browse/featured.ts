import type { FeaturedReply } from '@lmt/core/api/matches'
import type { OnAir } from '../runtime/context'
import type { Db } from '../store/database'
import { unpackSeries } from '../store/packed'
import { standingsGroups } from './standings'

/** Several championships' worth. Only an open league that an operator features has more. */
const MOST_LISTED = 300

/** Matches come oldest first. The tables count every match, listed or not. */
export async function readFeatured(
  db: Db,
  onAir: OnAir,
): Promise<FeaturedReply['event']> {
  const league = onAir.featured()
  if (!league) return null
  const rows = await db
    .selectFrom('matches')
    .select('series')
    .where('league_id', '=', league.id)
    .where('status', '!=', 'cancelled')
    .orderBy('scheduled_at')
    .orderBy('id')
    .execute()
  const matches = rows.map((row) => unpackSeries(row.series))
  return {
    league,
    groups: standingsGroups(matches),
    matches: matches.slice(-MOST_LISTED).map((series) => onAir.view(series)),
  }
}
