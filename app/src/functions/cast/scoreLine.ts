import { contendersBySide } from '@lmt/core/game/sides'
import type { Series } from '@lmt/core/model/series'
import { shortName } from '../teamNames'

/**
 * "BB 18 : 16 IW" in kills while a game runs; otherwise the series, as "BB 1 – 0 IW".
 * Radiant comes first, as in the match's header above it.
 */
export function scoreLine(series: Series): string {
  const game = series.games.at(-1)
  const { radiant, dire } = contendersBySide(series, game)
  const score =
    game?.status === 'live'
      ? `${game.killsRadiant} : ${game.killsDire}`
      : `${radiant.wins} – ${dire.wins}`
  return [
    radiant.team && shortName(radiant.team),
    score,
    dire.team && shortName(dire.team),
  ]
    .filter(Boolean)
    .join(' ')
}
