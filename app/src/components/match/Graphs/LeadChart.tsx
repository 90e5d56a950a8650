import type { GraphPoint } from '@lmt/core/model/game'
import { useMemo, type ReactNode } from 'react'
import { minutesBefore } from '../../../functions/chart'
import type { Size } from '../../../hooks/useSize'
import { useStrings } from '../../../hooks/useStrings'
import type { TeamNames } from '../../../hooks/useTeamNames'
import { Chart } from '../Chart'
import type { Marks } from '../Chart/Frame'

interface Props extends Size {
  figure: 'netWorthDiff' | 'xpDiff'
  graph: GraphPoint[]
  now: GraphPoint
  clockSec: number
  teams: TeamNames
  marks: Marks
}

export function LeadChart({
  figure,
  graph,
  now,
  clockSec,
  teams,
  marks,
  width,
  height,
}: Props): ReactNode {
  const t = useStrings()
  const { minute } = now
  const past = useMemo(
    () => minutesBefore(minute, graph, figure),
    [minute, graph, figure],
  )
  return (
    <Chart
      title={t(`match.graphs.${figure}`)}
      legend={t('match.graphs.legend', {
        radiant: teams.radiant.name,
        dire: teams.dire.name,
      })}
      past={past}
      now={{ minute, atSec: clockSec, value: now[figure] }}
      width={width}
      height={height}
      teams={teams}
      marks={marks}
    />
  )
}
