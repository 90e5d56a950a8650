import { playerKey } from '@lmt/core/game/playerKey'
import { formatClock } from '@lmt/core/game/clock'
import { mapOf } from '@lmt/core/maps/maps'
import { MAP_CELLS, NO_HERO, type GameDetail } from '@lmt/core/model/game'
import type { GameHeader } from '@lmt/core/model/series'
import clamp from 'lodash/clamp'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { spreadOut } from '../../../functions/mapMarkers'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Text } from '../../ui/Text'
import { HeroMarker } from './HeroMarker'
import { Landmarks } from './Landmarks'
import { styles } from './styles'
import { Terrain } from './Terrain'

/** Half a poll: long enough to read as walking, short enough to show where a hero is now. */
const GLIDE_MS = 2500
/** Stacked markers may overlap this much and still be told apart. */
const SPACING = 0.85

interface Props {
  game: GameHeader
  detail: GameDetail
  /** The side of the square. */
  size: number
  /** How fast the stats are playing; 0 while the fan moves the timeline. */
  speed: number
  onOpenPlayer(playerKey: string): void
}

export const Minimap = memo(function Minimap({
  game,
  detail,
  size,
  speed,
  onOpenPlayer,
}: Props): ReactNode {
  const { t } = useTranslation()
  const glideMs = speed === 0 ? 0 : Math.max(GLIDE_MS / speed, 400)
  const map = mapOf(detail.mapVersion)
  const scale = size / MAP_CELLS
  const markerSize = clamp(Math.round(size / 12), 20, 38)

  const alive = detail.players.filter(
    ({ heroId, respawnSec }) => heroId !== NO_HERO && respawnSec === 0,
  )
  const seen = alive.flatMap((player) =>
    player.x === null || player.y === null
      ? []
      : { player, x: player.x, y: player.y },
  )
  const spread = spreadOut(seen, (markerSize * SPACING) / scale)
  return (
    <Box
      role='group'
      aria-label={t('match.tabs.map')}
      style={[styles.map, { width: size, height: size }]}
    >
      <Terrain
        map={map}
        size={size}
      />
      <Landmarks
        map={map}
        size={size}
        fallen={detail.fallenBuildings}
        isRoshanUp={detail.roshanSec === 0}
      />
      <Text
        bold
        dense
        variant='subtext'
        color={theme.text}
        style={styles.stamp}
      >
        {game.status === 'draft'
          ? t('common.phase.draft')
          : t('match.map.at', { clock: formatClock(game.clockSec) })}
      </Text>
      {seen.map(({ player, x, y }, index) => {
        const at = spread[index] ?? { x, y }
        return (
          <HeroMarker
            // A new size would otherwise glide every hero across the map.
            key={`${playerKey(player)}@${size}`}
            playerKey={playerKey(player)}
            heroId={player.heroId}
            side={player.side}
            sighting={{ x, y, clockSec: game.clockSec }}
            at={{ x: at.x * scale, y: at.y * scale }}
            size={markerSize}
            glideMs={glideMs}
            onOpen={onOpenPlayer}
          />
        )
      })}
    </Box>
  )
})
