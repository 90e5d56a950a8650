import { formatClock } from '@lmt/core/game/clock'
import { otherSide } from '@lmt/core/game/sides'
import { mapOf } from '@lmt/core/maps/maps'
import type { GameDetail } from '@lmt/core/model/game'
import type { GameHeader } from '@lmt/core/model/series'
import { memo, type ReactNode } from 'react'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Text } from '../../ui/Text'
import { Heroes } from './Heroes'
import { Landmarks } from './Landmarks'
import { styles } from './styles'
import { Terrain } from './Terrain'

/** Half a poll: long enough to read as walking, short enough to show where a hero is now. */
const GLIDE_MS = 2500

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
  const t = useStrings()
  const glideMs = speed === 0 ? 0 : Math.max(GLIDE_MS / speed, 400)
  const map = mapOf(detail.mapVersion)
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
        loser={game.winner && otherSide(game.winner)}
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
      <Heroes
        players={detail.players}
        clockSec={game.clockSec}
        mapSize={size}
        glideMs={glideMs}
        onOpen={onOpenPlayer}
      />
    </Box>
  )
})
