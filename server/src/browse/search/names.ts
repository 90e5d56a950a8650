import { TIERS } from '@lmt/core/model/series'
import orderBy from 'lodash/orderBy'
import sortBy from 'lodash/sortBy'
import type { LeagueInfo, TeamInfo } from '../../sources/source'
import type { Db } from '../../store/database'
import { leagueCandidates, teamCandidates, teamTiers } from './candidates'
import { FIT, fitter, type Fitted } from './fit'
import { termsOf } from './terms'

const MOST_TEAMS = 10
const MOST_LEAGUES = 10

/** Best fit first, then the team that plays at the higher tier, then the shorter name. */
export async function findTeams(
  db: Db,
  text: string,
): Promise<Fitted<TeamInfo>[]> {
  const rate = fitter(await teamCandidates(db, text))
  const teams = sortBy(rate(termsOf(text)), 'fit')
  const worstShown = teams[MOST_TEAMS - 1]?.fit ?? FIT.none
  const contenders = teams.filter((team) => team.fit <= worstShown)
  const tiers = await teamTiers(db, contenders)
  return orderBy(
    contenders,
    ['fit', ({ id }) => tiers.get(id), 'name.length', 'name', 'id'],
    ['asc', 'desc'],
  ).slice(0, MOST_TEAMS)
}

/** Best fit first, then the higher tier, then the later edition. */
export async function findLeagues(
  db: Db,
  text: string,
): Promise<Fitted<LeagueInfo>[]> {
  const rate = fitter(await leagueCandidates(db, text))
  return orderBy(
    rate(termsOf(text)),
    ['fit', ({ tier }) => TIERS.indexOf(tier), 'startsAt', 'id'],
    ['asc', 'desc', 'desc'],
  ).slice(0, MOST_LEAGUES)
}
