import type { Series } from '@lmt/core/model/series'
import { isSearchable, LONGEST_SEARCH } from '@lmt/core/text/search'
import unionBy from 'lodash/unionBy'
import { z } from 'zod'
import type { LeagueInfo, TeamInfo } from '../../sources/source'
import type { Db } from '../../store/database'
import { anyOf, between, matchesOf, ofLeagues, ofTeams } from '../matchesOf'
import { FIT, type Fitted } from './fit'
import { findLeagues, findTeams } from './names'
import { findRivals } from './rivals'

const QUOTA = { live: 5, scheduled: 5, finished: 20 }
const ENOUGH_MATCHES = 20

export const searchQuerySchema = z.object({
  q: z
    .string('is needed: the text to search for')
    .transform((text) => text.replace(/\p{Cc}/gu, ' ').trim())
    .refine(
      (text) => [...text].length <= LONGEST_SEARCH,
      `must be at most ${LONGEST_SEARCH} characters`,
    ),
})

interface Found {
  teams: TeamInfo[]
  leagues: LeagueInfo[]
  matches: Series[]
}

export async function search(db: Db, text: string): Promise<Found> {
  if (!isSearchable(text)) return { teams: [], leagues: [], matches: [] }
  const teams = await findTeams(db, text)
  const leagues = await findLeagues(db, text)
  const rivals = await findRivals(db, text)

  // The matches of the best-fitting names come first. Looser ones only fill a short list.
  let matches: Series[] = []
  for (let level = FIT.whole; level < FIT.none; level++) {
    const ids = (named: Fitted<{ id: string }>[]): string[] =>
      named.filter(({ fit }) => fit <= level).map(({ id }) => id)
    const pairs = rivals
      .map(([left, right]) => [ids(left), ids(right)] as const)
      .filter((sides) => sides.every((side) => side.length > 0))
    if (ids(teams).length + ids(leagues).length + pairs.length === 0) continue
    const scope = anyOf([
      ofTeams(ids(teams)),
      ofLeagues(ids(leagues)),
      ...pairs.map((sides) => between(...sides)),
    ])
    matches = unionBy(matches, await matchesOf(db, scope, QUOTA), 'id')
    if (matches.length >= ENOUGH_MATCHES) break
  }
  return { teams, leagues, matches }
}
