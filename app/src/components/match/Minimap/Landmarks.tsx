import {
  BUILDING_KEYS,
  buildingOf,
  type BuildingKey,
} from '@lmt/core/game/buildings'
import type { GameMap } from '@lmt/core/maps/maps'
import { MAP_CELLS } from '@lmt/core/model/game'
import { SIDES, type Side } from '@lmt/core/model/series'
import { memo, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { faded } from '../../../colors'
import { theme } from '../../../themes'
import { Glyph } from '../../items/Glyph'
import { Box } from '../../ui/Box'
import { Building } from './Building'
import { squareAt, styles } from './styles'

const PIT_CELLS = 26

interface Props {
  map: GameMap
  size: number
  fallen: BuildingKey[]
  loser: Side | null
  isRoshanUp: boolean
}

export const Landmarks = memo(function Landmarks({
  map,
  size,
  fallen,
  loser,
  isRoshanUp,
}: Props): ReactNode {
  const scale = size / MAP_CELLS
  return (
    <Box style={StyleSheet.absoluteFill}>
      {map.landmarks.roshanPit.map((pit) => (
        <Box
          key={pit.x}
          style={[styles.spot, squareAt(pit, PIT_CELLS, scale)]}
        >
          <Glyph
            name='daemon-skull'
            size={PIT_CELLS * scale}
            color={faded(theme.text, isRoshanUp ? 0.6 : 0.18)}
          />
        </Box>
      ))}
      {SIDES.map((side) => (
        <Building
          key={side}
          side={side}
          buildingKey={null}
          cell={map.ancients[side]}
          scale={scale}
          hasFallen={side === loser}
        />
      ))}
      {BUILDING_KEYS.map((key) => (
        <Building
          key={key}
          side={buildingOf(key).side}
          buildingKey={key}
          cell={map.buildings[key]}
          scale={scale}
          hasFallen={fallen.includes(key)}
        />
      ))}
    </Box>
  )
})
