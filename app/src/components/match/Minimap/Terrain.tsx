import type { GameMap } from '@lmt/core/maps/maps'
import { MAP_CELLS } from '@lmt/core/model/game'
import { memo, type ReactNode } from 'react'
import { Path, Svg } from '../../ui/Vector'
import { terrainColors } from './styles'

const AREAS = [
  'radiantHalf',
  'direHalf',
  'highGround',
  'lowGround',
  'radiantBase',
  'direBase',
  'river',
  'forests',
] as const
const WHOLE_MAP = `M0 0H${MAP_CELLS}V${MAP_CELLS}H0z`

export const Terrain = memo(function Terrain({
  map: { terrain },
  size,
}: {
  map: GameMap
  size: number
}): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${MAP_CELLS} ${MAP_CELLS}`}
    >
      {AREAS.map((area) => (
        <Path
          key={area}
          d={terrain[area]}
          fill={terrainColors[area]}
        />
      ))}
      <Path
        d={terrain.lanes}
        fill='none'
        stroke={terrainColors.lanes}
        strokeWidth={10}
        strokeLinejoin='round'
        strokeLinecap='round'
      />
      <Path
        d={WHOLE_MAP + terrain.playable}
        fillRule='evenodd'
        fill={terrainColors.edge}
        fillOpacity={0.7}
      />
    </Svg>
  )
})
