import { useId, type ReactNode } from 'react'
import type { ChartPoint } from '../../../functions/chart'
import { theme } from '../../../themes'
import { Defs, LinearGradient, Path, Stop } from '../../ui/Vector'
import { curvePaths, type Plot } from './plot'

interface Props {
  runs: ChartPoint[][]
  plot: Plot
  /** A lead changes colour where it changes hands. */
  isLead: boolean
}

export function Curve({ runs, plot, isLead }: Props): ReactNode {
  const id = useId()
  const zero = plot.y(0)
  const paint = isLead ? `url(#${id})` : theme.gold
  const { line, area } = curvePaths(runs, plot)
  return (
    <>
      {isLead && (
        <Defs>
          <LinearGradient
            id={id}
            gradientUnits='userSpaceOnUse'
            x1={0}
            x2={0}
            y1={zero - 0.5}
            y2={zero + 0.5}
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
      )}
      <Path
        d={area}
        fill={paint}
        fillOpacity={0.2}
      />
      <Path
        d={line}
        fill='none'
        stroke={paint}
        strokeWidth={2}
        strokeLinejoin='round'
        strokeLinecap='round'
      />
    </>
  )
}
