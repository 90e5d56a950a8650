import {
  BUILDING_KEYS,
  buildingOf,
  type BuildingKey,
} from '@lmt/core/game/buildings'
import type { Cell } from '@lmt/core/maps/mapFile'
import type { GameMap } from '@lmt/core/maps/maps'
import { MAP_CELLS } from '@lmt/core/model/game'
import { SIDES } from '@lmt/core/model/series'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, type ViewStyle } from 'react-native'
import { faded } from '../../../colors'
import { buildingName } from '../../../functions/gameNames'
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
  isRoshanUp: boolean
}

/** A standing tower is a disc and a barracks a square; either leaves a cross when it falls. */
export const Landmarks = memo(function Landmarks({
  map,
  size,
  fallen,
  isRoshanUp,
}: Props): ReactNode {
  const { t } = useTranslation()
  const scale = size / MAP_CELLS
  const around = ({ x, y }: Cell, cells: number): ViewStyle => ({
    left: (x - cells / 2) * scale,
    top: (y - cells / 2) * scale,
    width: cells * scale,
    height: cells * scale,
  })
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
      {SIDES.map((side) => (
        <Box
          key={side}
          style={[
            styles.spot,
            styles.building,
            styles.ancient,
            around(map.ancients[side], SIZES.ancient),
            { backgroundColor: theme[side] },
          ]}
        />
      ))}
      {BUILDING_KEYS.map((key) => {
        const { side, kind } = buildingOf(key)
        const hasFallen = fallen.includes(key)
        const building = t('match.map.building', {
          side: t(`common.side.${side}`),
          name: buildingName(t, key),
        })
        return (
          <Box
            key={key}
            accessible
            role='img'
            aria-label={t(
              hasFallen ? 'match.map.destroyed' : 'match.map.standing',
              { building },
            )}
            style={[
              styles.spot,
              around(map.buildings[key], SIZES[kind]),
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
      })}
    </Box>
  )
})
