import type { League, Team } from '@lmt/core/model/series'
import { DAY_MS } from '@lmt/core/time'
import { shortHash } from '../shortHash'
import type { LeagueInfo, TeamInfo } from '../sources/source'

const FEATURED_LEAD_MS = 7 * DAY_MS

const utcDate = (time: number): string =>
  new Date(time).toISOString().slice(0, 10)

/** The version in the path changes with the logo, so a logo can be cached for good. */
export function publicTeam({
  id,
  name,
  tag,
  region,
  logoSource,
}: TeamInfo): Team {
  const version = shortHash(logoSource, 6)
  return {
    id,
    name,
    tag,
    region,
    logoUrl: logoSource ? `/teams/${id}/logo?v=${version}` : null,
  }
}

export function publicLeague(
  { id, name, tier, startsAt, endsAt }: LeagueInfo,
  featuredId: string | undefined,
): League {
  return {
    id,
    name,
    tier,
    isFeatured: id === featuredId,
    startDate: utcDate(startsAt),
    endDate: utcDate(endsAt),
  }
}

/** The operator's choice, or else the championship from a week before its start to its end. */
export function featuredLeague(
  leagues: Iterable<LeagueInfo>,
  now: number,
  chosenId: string | undefined,
): LeagueInfo | undefined {
  return [...leagues].find((league) =>
    chosenId
      ? league.id === chosenId
      : league.isChampionship &&
        league.startsAt - FEATURED_LEAD_MS <= now &&
        now <= league.endsAt,
  )
}
