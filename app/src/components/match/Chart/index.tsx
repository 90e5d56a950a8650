import { formatClock } from '@lmt/core/game/clock'
import { SIDES, type Side } from '@lmt/core/model/series'
import minBy from 'lodash/minBy'
import { useMemo, useState, type ReactNode } from 'react'
import useLatestCallback from 'use-latest-callback'
import {
  axisLimit,
  gapsBetween,
  unbrokenRuns,
  type ChartPoint,
} from '../../../functions/chart'
import { useFormat } from '../../../hooks/useFormat'
import type { TeamNames } from '../../../hooks/useTeamNames'
import { GAP, PADDING, theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Card } from '../../ui/Card'
import { Text } from '../../ui/Text'
import { Circle, Path, Svg } from '../../ui/Vector'
import { Scrub } from '../Scrub'
import { Curve } from './Curve'
import { Labels } from './Labels'
import { plotOf, spanOf } from './plot'
import { HEADING_HEIGHT, styles } from './styles'

interface Props {
  title: string
  /** For a screen reader. */
  summary: string
  points: ChartPoint[]
  width: number
  height: number
  /** Makes it a chart of a difference: Radiant's lead above the axis, Dire's below. */
  teams?: TeamNames
  /** When each side razed a building. */
  marks?: Record<Side, number[]>
}

export function Chart({
  title,
  summary,
  points,
  width,
  height,
  teams,
  marks,
}: Props): ReactNode {
  const format = useFormat()
  const [readMinute, setReadMinute] = useState<number | null>(null)
  const size = {
    width: width - 2 * PADDING,
    height: height - 2 * GAP - HEADING_HEIGHT,
  }
  const limit = axisLimit(points)
  const spanSec = spanOf(points)
  const plot = useMemo(
    () => plotOf(limit, spanSec, size.width, size.height, teams !== undefined),
    [limit, spanSec, size.width, size.height, teams],
  )
  const runs = unbrokenRuns(points)
  const gaps = gapsBetween(runs)
  const read = points.find(({ minute }) => minute === readMinute)
  const point = read ?? points.at(-1)
  const value = point?.value ?? 0
  const color = !teams
    ? theme.gold
    : value === 0
      ? theme.figure
      : theme[value > 0 ? 'radiant' : 'dire']

  const readAt = useLatestCallback((x: number) =>
    setReadMinute(
      minBy(points, ({ atSec }) => Math.abs(plot.x(atSec) - x))?.minute ?? null,
    ),
  )

  const across = (y: number): string => `M${plot.left} ${y}H${plot.right}`
  return (
    <Card style={[styles.card, { width }]}>
      <Box style={styles.heading}>
        <Text
          bold
          dense
          role='heading'
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {read && (
          <Text
            dense
            variant='subtext'
          >
            {formatClock(read.atSec)}
          </Text>
        )}
        <Text
          bold
          dense
          color={color}
        >
          {teams ? format.signed(value) : format.whole(value)}
        </Text>
      </Box>
      <Box
        accessible
        role='img'
        aria-label={summary}
        style={size}
      >
        <Svg {...size}>
          <Path
            d={gaps
              .map(
                ({ fromSec, toSec }) =>
                  `M${plot.x(fromSec)} ${plot.top}H${plot.x(toSec)}V${plot.bottom}H${plot.x(fromSec)}z`,
              )
              .join('')}
            fill={theme.raised}
            fillOpacity={0.6}
          />
          <Path
            d={across(plot.top) + across(plot.bottom)}
            stroke={theme.raised}
          />
          <Path
            d={across(plot.y(0))}
            stroke={theme.line}
          />
          <Curve
            runs={runs}
            plot={plot}
            isLead={teams !== undefined}
          />
          {marks &&
            SIDES.map((side) => (
              <Path
                key={side}
                d={marks[side]
                  .map(
                    (atSec) =>
                      `M${plot.x(atSec) - 2} ${(side === 'radiant' ? plot.top : plot.bottom) - 3}h4v6h-4z`,
                  )
                  .join('')}
                fill={theme[side]}
              />
            ))}
          {read && (
            <Path
              d={`M${plot.x(read.atSec)} ${plot.top}V${plot.bottom}`}
              stroke={theme.subtext}
            />
          )}
          {point && (
            <Circle
              cx={plot.x(point.atSec)}
              cy={plot.y(value)}
              r={3.5}
              fill={color}
            />
          )}
        </Svg>
        <Labels
          plot={plot}
          gaps={gaps.length > 0 ? gaps : undefined}
          teams={teams}
        />
        <Scrub
          isInList
          onMove={readAt}
          onRelease={() => setReadMinute(null)}
        />
      </Box>
    </Card>
  )
}
