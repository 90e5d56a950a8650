import { graphWithNow } from '@lmt/core/game/economy'
import type { GameDetail } from '@lmt/core/model/game'
import type { Side } from '@lmt/core/model/series'
import clamp from 'lodash/clamp'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { chartPoint } from '../../../functions/chart'
import { useFormat } from '../../../hooks/useFormat'
import type { TeamNames } from '../../../hooks/useTeamNames'
import { GAP } from '../../../themes'
import { Card } from '../../ui/Card'
import { Notice } from '../../ui/Notice'
import { Scroll } from '../../ui/Scroll'
import { Chart } from '../Chart'
import { styles } from './styles'

const FIGURES = ['netWorthDiff', 'xpDiff'] as const
const SHORTEST = 124
const TALLEST = 340

interface Props {
  detail: GameDetail
  clockSec: number
  teams: TeamNames
  width: number
  height: number
}

export const Graphs = memo(function Graphs({
  detail,
  clockSec,
  teams,
  width,
  height,
}: Props): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const graph = graphWithNow(detail, clockSec)
  if (graph.length === 0) {
    return (
      <Card style={[styles.empty, { width, height }]}>
        <Notice
          icon='show-chart'
          message={t('match.graphs.empty')}
        />
      </Card>
    )
  }

  const razedBy = (side: Side): number[] =>
    detail.events
      .filter((event) => event.type === 'building' && event.side === side)
      .map(({ atSec }) => atSec)
  const marks = { radiant: razedBy('radiant'), dire: razedBy('dire') }
  const isSideBySide = width > 2 * height && width > 500
  const size = isSideBySide
    ? { width: Math.floor((width - GAP) / 2), height }
    : { width, height: (height - GAP) / 2 }
  return (
    <Scroll
      style={{ width }}
      contentContainerStyle={styles.graphs}
    >
      {FIGURES.map((figure) => {
        const title = t(`match.graphs.${figure}`)
        const value = format.signed(graph.at(-1)?.[figure] ?? 0)
        return (
          <Chart
            key={figure}
            title={title}
            summary={t('match.graphs.summary', {
              title,
              value,
              radiant: teams.radiant.name,
              dire: teams.dire.name,
            })}
            points={graph.map((point) =>
              chartPoint(point.minute, point[figure], clockSec),
            )}
            width={size.width}
            height={clamp(size.height, SHORTEST, TALLEST)}
            teams={teams}
            marks={marks}
          />
        )
      })}
    </Scroll>
  )
})
