import { killsOf, sideOfTeam } from '@lmt/core/game/sides'
import type { Series } from '@lmt/core/model/series'
import { shortName } from '../teamNames'

/** "BB 18 : 16 IW" in kills while a game runs; otherwise the series, as "BB 1 – 0 IW". */
export function scoreLine(series: Series): string {
  const { teamA, teamB, scoreA, scoreB } = series
  const game = series.games.at(-1)
  const score =
    game?.status === 'live'
      ? [teamA, teamB]
          .map((team) => killsOf(game, sideOfTeam(game, team?.id)))
          .join(' : ')
      : `${scoreA} – ${scoreB}`
  return [teamA && shortName(teamA), score, teamB && shortName(teamB)]
    .filter(Boolean)
    .join(' ')
}
