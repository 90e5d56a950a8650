import { graphNow } from '@lmt/core/game/economy'
import type { GameDetail } from '@lmt/core/model/game'
import type { Side } from '@lmt/core/model/series'
import clamp from 'lodash/clamp'
import { memo, useMemo, type ReactNode } from 'react'
import { useStrings } from '../../../hooks/useStrings'
import type { TeamNames } from '../../../hooks/useTeamNames'
import { GAP } from '../../../themes'
import { Card } from '../../ui/Card'
import { Notice } from '../../ui/Notice'
import { Scroll } from '../../ui/Scroll'
import { LeadChart } from './LeadChart'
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
  const t = useStrings()
  const { events, graph, players } = detail
  const marks = useMemo(() => {
    const razedBy = (side: Side): number[] =>
      events
        .filter((event) => event.type === 'building' && event.side === side)
        .map(({ atSec }) => atSec)
    return { radiant: razedBy('radiant'), dire: razedBy('dire') }
  }, [events])
  const now = graphNow(players, clockSec)
  if (!now) {
    return (
      <Card style={[styles.empty, { width, height }]}>
        <Notice
          icon='show-chart'
          message={t('match.graphs.empty')}
        />
      </Card>
    )
  }

  const isSideBySide = width > 2 * height && width > 500
  const size = isSideBySide
    ? { width: Math.floor((width - GAP) / 2), height }
    : { width, height: (height - GAP) / 2 }
  return (
    <Scroll
      style={{ width }}
      contentContainerStyle={styles.graphs}
    >
      {FIGURES.map((figure) => (
        <LeadChart
          key={figure}
          figure={figure}
          graph={graph}
          now={now}
          clockSec={clockSec}
          width={size.width}
          height={clamp(size.height, SHORTEST, TALLEST)}
          teams={teams}
          marks={marks}
        />
      ))}
    </Scroll>
  )
})
