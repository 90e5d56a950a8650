import { SIDES, type Side } from '@lmt/core/model/series'
import { memo, type ReactNode } from 'react'
import type { Gap } from '../../../functions/chart'
import { theme } from '../../../themes'
import { Defs, LinearGradient, Path, Stop } from '../../ui/Vector'
import type { Plot } from './plot'

/** When each side razed a building. */
export type Marks = Record<Side, number[]>

interface Props {
  plot: Plot
  gaps: Gap[]
  marks: Marks | undefined
  /** For the paint of a lead, which changes colour where it changes hands. */
  leadPaintId: string
}

/** What lies under a chart's curve. */
export const Frame = memo(function Frame({
  plot: { x, y, left, right, top, bottom },
  gaps,
  marks,
  leadPaintId,
}: Props): ReactNode {
  const across = (level: number): string => `M${left} ${level}H${right}`
  return (
    <>
      <Defs>
        <LinearGradient
          id={leadPaintId}
          gradientUnits='userSpaceOnUse'
          x1={0}
          x2={0}
          y1={y(0) - 0.5}
          y2={y(0) + 0.5}
        >
          <Stop
            offset={0}
            stopColor={theme.radiant}
          />
          <Stop
            offset={1}
            stopColor={theme.dire}
          />
        </LinearGradient>
      </Defs>
      <Path
        d={gaps
          .map(
            ({ fromSec, toSec }) =>
              `M${x(fromSec)} ${top}H${x(toSec)}V${bottom}H${x(fromSec)}z`,
          )
          .join('')}
        fill={theme.raised}
        fillOpacity={0.6}
      />
      <Path
        d={across(top) + across(bottom)}
        stroke={theme.raised}
      />
      <Path
        d={across(y(0))}
        stroke={theme.line}
      />
      {marks &&
        SIDES.map((side) => (
          <Path
            key={side}
            d={marks[side]
              .map(
                (atSec) =>
                  `M${x(atSec) - 2} ${(side === 'radiant' ? top : bottom) - 3}h4v6h-4z`,
              )
              .join('')}
            fill={theme[side]}
          />
        ))}
    </>
  )
})
