import type { StandingsGroup } from '@lmt/core/api/matches'
import type { Series, Team } from '@lmt/core/model/series'
import groupBy from 'lodash/groupBy'
import orderBy from 'lodash/orderBy'
import sumBy from 'lodash/sumBy'

type Standing = StandingsGroup['standings'][number]

/** One team's part in one series, in games. */
interface Outing {
  team: Team
  won: number
  lost: number
}

/** A series counts only once it is over, but its teams are listed from the start. */
function outings({ teamA, teamB, scoreA, scoreB, status }: Series): Outing[] {
  const [a, b] = status === 'finished' ? [scoreA, scoreB] : [0, 0]
  return [
    ...(teamA ? [{ team: teamA, won: a, lost: b }] : []),
    ...(teamB ? [{ team: teamB, won: b, lost: a }] : []),
  ]
}

function standing(own: Outing[]): Standing {
  return {
    team: own.at(-1)!.team,
    wins: own.filter(({ won, lost }) => won > lost).length,
    losses: own.filter(({ won, lost }) => won < lost).length,
    // A series that closed at 0-0 has no known result, which is no draw.
    draws: own.filter(({ won, lost }) => won === lost && won > 0).length,
  }
}

/** A draw is half a win. Ties go to fewer losses, then to the better game difference. */
function table(matches: Series[]): Standing[] {
  const byTeam = groupBy(matches.flatMap(outings), ({ team }) => team.id)
  const gameDifference = ({ team }: Standing): number =>
    sumBy(byTeam[team.id], ({ won, lost }) => won - lost)
  return orderBy(
    Object.values(byTeam).map(standing),
    [
      ({ wins, draws }) => 2 * wins + draws,
      ({ losses }) => losses,
      gameDifference,
      ({ team }) => team.name.toLowerCase(),
    ],
    ['desc', 'asc', 'desc', 'asc'],
  )
}

/** The table of each round-robin or Swiss stage, by name. `matches` come oldest first. */
export function standingsGroups(matches: Series[]): StandingsGroup[] {
  const counted = matches.filter(
    ({ stageHasTable, status }) => stageHasTable && status !== 'cancelled',
  )
  return Object.entries(groupBy(counted, ({ stage }) => stage))
    .map(([name, ofStage]) => ({ name, standings: table(ofStage) }))
    .filter(({ standings }) => standings.length > 0)
    .sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }))
}
