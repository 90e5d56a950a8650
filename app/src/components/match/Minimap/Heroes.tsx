import { playerKey } from '@lmt/core/game/playerKey'
import { MAP_CELLS, NO_HERO, type Player } from '@lmt/core/model/game'
import clamp from 'lodash/clamp'
import { memo, type ReactNode } from 'react'
import { spreadOut } from '../../../functions/mapMarkers'
import { HeroMarker } from './HeroMarker'

/** Stacked markers may overlap this much and still be told apart. */
const SPACING = 0.85

interface Props {
  players: Player[]
  clockSec: number
  mapSize: number
  glideMs: number
  onOpen(playerKey: string): void
}

export const Heroes = memo(function Heroes({
  players,
  clockSec,
  mapSize,
  glideMs,
  onOpen,
}: Props): ReactNode {
  const scale = mapSize / MAP_CELLS
  const size = clamp(Math.round(mapSize / 12), 20, 38)
  const seen = players.flatMap((player) => {
    const { heroId, respawnSec, x, y } = player
    return heroId === NO_HERO || respawnSec > 0 || x === null || y === null
      ? []
      : { player, x, y }
  })
  const spread = spreadOut(seen, (size * SPACING) / scale)
  return seen.map(({ player, x, y }, index) => {
    const at = spread[index] ?? { x, y }
    return (
      <HeroMarker
        // A new size would otherwise glide every hero across the map.
        key={`${playerKey(player)}@${mapSize}`}
        playerKey={playerKey(player)}
        heroId={player.heroId}
        side={player.side}
        sighting={{ x, y, clockSec }}
        at={{ x: at.x * scale, y: at.y * scale }}
        size={size}
        glideMs={glideMs}
        onOpen={onOpen}
      />
    )
  })
})
