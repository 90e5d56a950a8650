import type { League, Team } from '@lmt/core/model/series'
import isEqual from 'lodash/isEqual'
import pickBy from 'lodash/pickBy'
import type { LeagueInfo, TeamInfo } from '../../sources/source'
import { featuredLeague, publicLeague, publicTeam } from '../directory'
import { DATES } from './limits'

/** The teams and leagues that are stored. An entry or a map that nothing changed keeps its identity. */
export interface Registry {
  teams: ReadonlyMap<string, TeamInfo>
  leagues: ReadonlyMap<string, LeagueInfo>
  /** Every league that the source lists: some 10,000, of which few are worth storing. */
  listed: ReadonlyMap<string, LeagueInfo>
  chosenFeaturedId: string | undefined
}

type TeamMention = Pick<TeamInfo, 'id'> & Partial<TeamInfo>

const plainTeam = (id: string): TeamInfo => ({
  id,
  name: `Team ${id}`,
  tag: '',
  region: '',
  logoSource: '',
})

const plainLeague = (id: string, now: number): LeagueInfo => ({
  id,
  name: `League ${id}`,
  tier: 'amateur',
  isChampionship: false,
  startsAt: now,
  endsAt: now,
  lastActiveAt: now,
})

export const featuredIdIn = (
  { leagues, chosenFeaturedId }: Registry,
  now: number,
): string | undefined =>
  chosenFeaturedId ?? featuredLeague(leagues.values(), now, undefined)?.id

export const teamIn = ({ teams }: Registry, id: string): Team =>
  publicTeam(teams.get(id) ?? plainTeam(id))

export function leagueIn(registry: Registry, id: string, now: number): League {
  const league = registry.leagues.get(id) ?? plainLeague(id, now)
  const { chosenFeaturedId } = registry
  return publicLeague(
    league,
    featuredLeague([league], now, chosenFeaturedId)?.id,
  )
}

/** Amateur leagues often run for years on paper, so only their activity counts. */
export function isActive(
  { tier, startsAt, endsAt, lastActiveAt }: LeagueInfo,
  now: number,
): boolean {
  const isInSeason =
    startsAt - DATES.history <= now && now <= endsAt + DATES.history
  return (
    now - lastActiveAt <= DATES.history || (tier !== 'amateur' && isInSeason)
  )
}

/** The same map when no entry changes. */
function merged<Entry, Report extends { id: string }>(
  entries: ReadonlyMap<string, Entry>,
  reports: Report[],
  merge: (known: Entry | undefined, report: Report) => Entry,
): ReadonlyMap<string, Entry> {
  let changed: Map<string, Entry> | undefined
  for (const report of reports) {
    const known = (changed ?? entries).get(report.id)
    const next = merge(known, report)
    if (!isEqual(known, next))
      (changed ??= new Map(entries)).set(report.id, next)
  }
  return changed ?? entries
}

/** From the source's page on each team, which outranks every mention of it. */
export const withTeams = (registry: Registry, teams: TeamInfo[]): Registry => ({
  ...registry,
  teams: merged(registry.teams, teams, (known, team) => ({
    ...(known ?? plainTeam(team.id)),
    ...pickBy(team),
  })),
})

/** A mention in a game or a schedule only fills gaps, so that two spellings do not take turns. */
export const withMentionedTeams = (
  registry: Registry,
  mentions: TeamMention[],
): Registry => ({
  ...registry,
  teams: merged(
    registry.teams,
    mentions,
    (known, { id, name, tag, region, logoSource }) => {
      const plain = plainTeam(id)
      const kept = pickBy(
        known,
        (value) => value !== '' && value !== plain.name,
      )
      return { ...plain, ...pickBy({ name, tag, region, logoSource }), ...kept }
    },
  ),
})

function steadyLeague(
  known: LeagueInfo | undefined,
  league: LeagueInfo,
): LeagueInfo {
  const steady = (key: 'startsAt' | 'endsAt' | 'lastActiveAt'): number =>
    known && Math.abs(league[key] - known[key]) < DATES.leagueDrift
      ? known[key]
      : league[key]
  return {
    ...league,
    startsAt: steady('startsAt'),
    endsAt: steady('endsAt'),
    lastActiveAt: steady('lastActiveAt'),
  }
}

export const withLeagues = (
  registry: Registry,
  leagues: LeagueInfo[],
): Registry => ({
  ...registry,
  leagues: merged(registry.leagues, leagues, steadyLeague),
})

export function withLeagueList(
  registry: Registry,
  list: LeagueInfo[],
  now: number,
): Registry {
  const wanted = list.filter(
    (league) =>
      registry.leagues.has(league.id) ||
      league.id === registry.chosenFeaturedId ||
      isActive(league, now),
  )
  return {
    ...withLeagues(registry, wanted),
    listed: new Map(list.map((league) => [league.id, league])),
  }
}

/** A league with a live game is stored at once, under a plain name if nothing else is known. */
export const withLeaguesInPlay = (
  registry: Registry,
  ids: string[],
  now: number,
): Registry =>
  withLeagues(
    registry,
    ids
      .filter((id) => !registry.leagues.has(id))
      .map((id) => registry.listed.get(id) ?? plainLeague(id, now)),
  )
