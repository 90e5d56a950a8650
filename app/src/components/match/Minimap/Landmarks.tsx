import {
  BUILDING_KEYS,
  buildingOf,
  type Building,
  type BuildingKey,
} from '@lmt/core/game/buildings'
import type { Cell } from '@lmt/core/maps/mapFile'
import type { GameMap } from '@lmt/core/maps/maps'
import { MAP_CELLS } from '@lmt/core/model/game'
import { SIDES, type Side } from '@lmt/core/model/series'
import { memo, type ReactNode } from 'react'
import { StyleSheet, type ViewStyle } from 'react-native'
import { faded } from '../../../colors'
import { buildingName } from '../../../functions/gameNames'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Glyph } from '../../items/Glyph'
import { Box } from '../../ui/Box'
import { Icon } from '../../ui/Icon'
import { styles } from './styles'

/** In cells. */
const SIZES = { tower: 14, barracks: 10, ancient: 17, pit: 26 }

interface Props {
  map: GameMap
  size: number
  fallen: BuildingKey[]
  loser: Side | null
  isRoshanUp: boolean
}

/** A standing tower is a disc, a barracks a square and an Ancient a diamond. Each leaves a cross when it falls. */
export const Landmarks = memo(function Landmarks({
  map,
  size,
  fallen,
  loser,
  isRoshanUp,
}: Props): ReactNode {
  const t = useStrings()
  const scale = size / MAP_CELLS
  const around = ({ x, y }: Cell, cells: number): ViewStyle => ({
    left: (x - cells / 2) * scale,
    top: (y - cells / 2) * scale,
    width: cells * scale,
    height: cells * scale,
  })
  const building = (
    side: Side,
    kind: Building['kind'] | 'ancient',
    name: string,
    cell: Cell,
    hasFallen: boolean,
  ): ReactNode => (
    <Box
      key={`${cell.x},${cell.y}`}
      accessible
      role='img'
      aria-label={t(hasFallen ? 'match.map.destroyed' : 'match.map.standing', {
        building: t('match.map.building', {
          side: t(`common.side.${side}`),
          name,
        }),
      })}
      style={[
        styles.spot,
        around(cell, SIZES[kind]),
        !hasFallen && [
          styles.building,
          styles[kind],
          { backgroundColor: theme[side] },
        ],
      ]}
    >
      {hasFallen && (
        <Icon
          name='close'
          size={SIZES[kind] * scale * 1.3}
          color={theme.subtext}
        />
      )}
    </Box>
  )
  return (
    <Box style={StyleSheet.absoluteFill}>
      {map.landmarks.roshanPit.map((pit) => (
        <Box
          key={pit.x}
          style={[styles.spot, around(pit, SIZES.pit)]}
        >
          <Glyph
            name='daemon-skull'
            size={SIZES.pit * scale}
            color={faded(theme.text, isRoshanUp ? 0.6 : 0.18)}
          />
        </Box>
      ))}
      {SIDES.map((side) =>
        building(
          side,
          'ancient',
          t('match.map.ancient'),
          map.ancients[side],
          side === loser,
        ),
      )}
      {BUILDING_KEYS.map((key) => {
        const { side, kind } = buildingOf(key)
        return building(
          side,
          kind,
          buildingName(t, key),
          map.buildings[key],
          fallen.includes(key),
        )
      })}
    </Box>
  )
})
