import { playerKey } from '@lmt/core/game/playerKey'
import type { Cell } from '@lmt/core/maps/mapFile'
import type { Player } from '@lmt/core/model/game'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import Animated from 'react-native-reanimated'
import { heroName } from '../../../functions/gameNames'
import { isWalk, type Sighting } from '../../../functions/mapMarkers'
import { HeroIcon } from '../../items/HeroIcon'
import { Touchable } from '../../ui/Touchable'
import { styles } from './styles'

const JUMP_MS = 0
const glide = {
  transitionProperty: 'transform',
  transitionTimingFunction: 'linear',
} as const

interface Props {
  player: Player
  sighting: Sighting
  /** Where its centre is drawn, in points: near the sighting, but clear of other heroes. */
  at: Cell
  size: number
  glideMs: number
  onOpen(playerKey: string): void
}

export function HeroMarker({
  player,
  sighting,
  at,
  size,
  glideMs,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation()
  const [last, setLast] = useState({ ...sighting, walked: true })
  if (
    last.x !== sighting.x ||
    last.y !== sighting.y ||
    last.clockSec !== sighting.clockSec
  ) {
    setLast({ ...sighting, walked: isWalk(last, sighting) })
  }
  const transform = [
    { translateX: at.x - size / 2 },
    { translateY: at.y - size / 2 },
  ]
  return (
    <Animated.View
      style={[
        styles.marker,
        glide,
        {
          width: size,
          height: size,
          transform,
          transitionDuration: last.walked ? glideMs : JUMP_MS,
        },
      ]}
    >
      <Touchable
        aria-label={`${heroName(t, player.heroId)}, ${t(`common.side.${player.side}`)}`}
        hitSlop={6}
        onPress={() => onOpen(playerKey(player))}
        style={[styles.ring, styles[player.side]]}
      >
        <HeroIcon
          heroId={player.heroId}
          size={Math.round(size * 0.76)}
        />
      </Touchable>
    </Animated.View>
  )
}
