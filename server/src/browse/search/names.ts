import { TIERS } from '@lmt/core/model/series'
import orderBy from 'lodash/orderBy'
import type { LeagueInfo, TeamInfo } from '../../sources/source'
import type { Db } from '../../store/database'
import { leagueCandidates, teamCandidates, teamTiers } from './candidates'
import { fit } from './fit'
import { termsOf } from './terms'

const MOST_TEAMS = 10
const MOST_LEAGUES = 10

export type Fitted<T> = T & { fit: number }

export const fitted = <T extends { name: string }>(
  terms: string[],
  candidates: T[],
): Fitted<T>[] => candidates.map((one) => ({ ...one, fit: fit(terms, one) }))

/** Best fit first, then the team that plays at the higher tier, then the shorter name. */
export async function findTeams(
  db: Db,
  text: string,
): Promise<Fitted<TeamInfo>[]> {
  const teams = await teamCandidates(db, text)
  const tiers = await teamTiers(db, teams)
  return orderBy(
    fitted(termsOf(text), teams),
    ['fit', ({ id }) => tiers.get(id), 'name.length', 'name', 'id'],
    ['asc', 'desc'],
  ).slice(0, MOST_TEAMS)
}

/** Best fit first, then the higher tier, then the later edition. */
export async function findLeagues(
  db: Db,
  text: string,
): Promise<Fitted<LeagueInfo>[]> {
  return orderBy(
    fitted(termsOf(text), await leagueCandidates(db, text)),
    ['fit', ({ tier }) => TIERS.indexOf(tier), 'startsAt', 'id'],
    ['asc', 'desc', 'desc'],
  ).slice(0, MOST_LEAGUES)
}
