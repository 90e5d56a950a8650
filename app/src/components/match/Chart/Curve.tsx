import { useId, type ReactNode } from 'react'
import { ClipPath, G, Path, Rect } from 'react-native-svg'
import type { ChartPoint } from '../../../functions/chart'
import { areaPath, linePath, type Plot } from './plot'

interface Props {
  runs: ChartPoint[][]
  plot: Plot
  color: string
  /** The half of the chart to draw in, so that a lead changes colour where it changes hands. */
  half: 'above' | 'below'
}

export function Curve({ runs, plot, color, half }: Props): ReactNode {
  const id = useId()
  const zero = plot.y(0)
  return (
    <>
      <ClipPath id={id}>
        <Rect
          x={0}
          y={half === 'above' ? 0 : zero}
          width={plot.right + plot.left}
          height={zero}
        />
      </ClipPath>
      <G clipPath={`url(#${id})`}>
        <Path
          d={areaPath(runs, plot)}
          fill={color}
          fillOpacity={0.2}
        />
        <Path
          d={linePath(runs, plot)}
          fill='none'
          stroke={color}
          strokeWidth={2}
          strokeLinejoin='round'
          strokeLinecap='round'
        />
      </G>
    </>
  )
}
