import { formatClock } from '@lmt/core/game/clock'
import minBy from 'lodash/minBy'
import { useId, useMemo, useState, type ReactNode } from 'react'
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
import { Frame, type Marks } from './Frame'
import { Labels } from './Labels'
import { plotOf, spanOf } from './plot'
import { HEADING_HEIGHT, styles } from './styles'

interface Props {
  title: string
  /** For a screen reader, after the title and the value. */
  legend?: string
  /** The whole minutes, which must keep their identity: a poll then redraws only the way from them to `now`. */
  past: ChartPoint[]
  now: ChartPoint
  width: number
  height: number
  /** Makes it a chart of a difference: Radiant's lead above the axis, Dire's below. */
  teams?: TeamNames
  marks?: Marks
}

export function Chart({
  title,
  legend = '',
  past,
  now,
  width,
  height,
  teams,
  marks,
}: Props): ReactNode {
  const format = useFormat()
  const leadPaintId = useId()
  const [readMinute, setReadMinute] = useState<number | null>(null)
  const size = {
    width: width - 2 * PADDING,
    height: height - 2 * GAP - HEADING_HEIGHT,
  }
  const pastLimit = useMemo(() => axisLimit(past), [past])
  const limit = Math.max(pastLimit, axisLimit([now]))
  const spanSec = spanOf(now.minute)
  const plot = useMemo(
    () => plotOf(limit, spanSec, size.width, size.height, teams !== undefined),
    [limit, spanSec, size.width, size.height, teams],
  )
  const last = past.at(-1)
  const afterGap = last?.minute === now.minute - 1 ? null : now
  const runs = useMemo(
    () => unbrokenRuns(afterGap ? [...past, afterGap] : past),
    [past, afterGap],
  )
  const gaps = useMemo(() => gapsBetween(runs), [runs])

  const read =
    readMinute === null
      ? null
      : (past.find(({ minute }) => minute === readMinute) ?? now)
  const { atSec, value } = read ?? now
  const figure = teams ? format.signed(value) : format.whole(value)
  const paint = teams ? `url(#${leadPaintId})` : theme.gold
  const color = !teams
    ? theme.gold
    : value === 0
      ? theme.figure
      : theme[value > 0 ? 'radiant' : 'dire']

  const readAt = useLatestCallback((x: number) =>
    setReadMinute(
      minBy([...past, now], (point) => Math.abs(plot.x(point.atSec) - x))
        ?.minute ?? null,
    ),
  )

  return (
    <Card style={[styles.card, { width }]}>
      <Box
        collapsable
        style={styles.heading}
      >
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
          {figure}
        </Text>
      </Box>
      <Box
        accessible
        role='img'
        aria-label={`${title}: ${figure}. ${legend}`}
        style={size}
      >
        <Svg {...size}>
          <Frame
            plot={plot}
            gaps={gaps}
            marks={marks}
            leadPaintId={leadPaintId}
          />
          <Curve
            runs={runs}
            plot={plot}
            paint={paint}
          />
          {last && !afterGap && (
            <Curve
              runs={[[last, now]]}
              plot={plot}
              paint={paint}
            />
          )}
          {read && (
            <Path
              d={`M${plot.x(atSec)} ${plot.top}V${plot.bottom}`}
              stroke={theme.subtext}
            />
          )}
          <Circle
            cx={plot.x(atSec)}
            cy={plot.y(value)}
            r={3.5}
            fill={color}
          />
        </Svg>
        <Labels
          plot={plot}
          gaps={gaps}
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
