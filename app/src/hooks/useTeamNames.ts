import { contendersBySide } from '@lmt/core/game/sides'
import type { GameHeader, Series, Side } from '@lmt/core/model/series'
import { useMemo } from 'react'
import { shortName } from '../functions/teamNames'
import { useStrings } from './useStrings'

export type TeamNames = Record<Side, { name: string; short: string }>

/** What to call each side in this game. */
export function useTeamNames(
  series: Series,
  game: GameHeader | undefined,
): TeamNames {
  const t = useStrings()
  const { radiant, dire } = contendersBySide(series, game)
  return useMemo(() => {
    const names = (team: Series['teamA']): TeamNames[Side] =>
      team
        ? { name: team.name, short: shortName(team) }
        : { name: t('common.tbd'), short: t('common.tbd') }
    return { radiant: names(radiant.team), dire: names(dire.team) }
  }, [radiant.team, dire.team, t])
}
