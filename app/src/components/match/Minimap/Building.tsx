import { buildingOf, type BuildingKey } from '@lmt/core/game/buildings'
import type { Cell } from '@lmt/core/maps/mapFile'
import type { Side } from '@lmt/core/model/series'
import { memo, type ReactNode } from 'react'
import { buildingName } from '../../../functions/gameNames'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Icon } from '../../ui/Icon'
import { squareAt, styles } from './styles'

/** In cells. */
const SIZES = { tower: 14, barracks: 10, ancient: 17 }

interface Props {
  side: Side
  /** Null for the Ancient. */
  buildingKey: BuildingKey | null
  cell: Cell
  /** Points to a cell. */
  scale: number
  hasFallen: boolean
}

/** A standing tower is a disc, a barracks a square and an Ancient a diamond. Each leaves a cross when it falls. */
export const Building = memo(function Building({
  side,
  buildingKey,
  cell,
  scale,
  hasFallen,
}: Props): ReactNode {
  const t = useStrings()
  const kind = buildingKey ? buildingOf(buildingKey).kind : 'ancient'
  return (
    <Box
      accessible
      role='img'
      aria-label={t(hasFallen ? 'match.map.destroyed' : 'match.map.standing', {
        building: t('match.map.building', {
          side: t(`common.side.${side}`),
          name: buildingKey
            ? buildingName(t, buildingKey)
            : t('match.map.ancient'),
        }),
      })}
      style={[
        styles.spot,
        squareAt(cell, SIZES[kind], scale),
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
})
