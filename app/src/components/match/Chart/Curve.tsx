import { memo, type ReactNode } from 'react'
import type { ChartPoint } from '../../../functions/chart'
import { Path } from '../../ui/Vector'
import { curvePaths, type Plot } from './plot'

interface Props {
  runs: ChartPoint[][]
  plot: Plot
  paint: string
}

export const Curve = memo(function Curve({
  runs,
  plot,
  paint,
}: Props): ReactNode {
  const { line, area } = curvePaths(runs, plot)
  return (
    <>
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
})
