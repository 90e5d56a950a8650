import type { Cell } from '@lmt/core/maps/mapFile'
import type { Player } from '@lmt/core/model/game'
import { memo, useState, type ReactNode } from 'react'
import { heroName } from '../../../functions/gameNames'
import { createTrail, type Sighting } from '../../../functions/mapMarkers'
import { useStrings } from '../../../hooks/useStrings'
import { HeroIcon } from '../../items/HeroIcon'
import { Glide } from '../../ui/Glide'
import { Touchable } from '../../ui/Touchable'
import { styles } from './styles'

interface FaceProps extends Pick<Player, 'heroId' | 'side'> {
  playerKey: string
  size: number
  onOpen(playerKey: string): void
}

const Face = memo(function Face({
  playerKey,
  heroId,
  side,
  size,
  onOpen,
}: FaceProps): ReactNode {
  const t = useStrings()
  return (
    <Touchable
      aria-label={`${heroName(t, heroId)}, ${t(`common.side.${side}`)}`}
      hitSlop={6}
      onPress={() => onOpen(playerKey)}
      style={[styles.ring, styles[side], { width: size, height: size }]}
    >
      <HeroIcon
        heroId={heroId}
        size={Math.round(size * 0.76)}
      />
    </Touchable>
  )
})

interface Props extends FaceProps {
  sighting: Sighting
  /** Where its centre is drawn, in points: near the sighting, but clear of other heroes. */
  at: Cell
  glideMs: number
}

export function HeroMarker({
  playerKey,
  heroId,
  side,
  size,
  onOpen,
  sighting,
  at,
  glideMs,
}: Props): ReactNode {
  const [hasWalkedTo] = useState(createTrail)
  return (
    <Glide
      x={at.x - size / 2}
      y={at.y - size / 2}
      ms={hasWalkedTo(sighting) ? glideMs : 0}
      easing='linear'
      style={styles.marker}
    >
      <Face
        playerKey={playerKey}
        heroId={heroId}
        side={side}
        size={size}
        onOpen={onOpen}
      />
    </Glide>
  )
}
