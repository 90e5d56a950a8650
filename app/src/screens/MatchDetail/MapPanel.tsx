import type { ReactNode } from 'react'
import { MapFacts } from '../../components/match/MapFacts'
import { STRIP_HEIGHT } from '../../components/match/MapFacts/styles'
import { Minimap } from '../../components/match/Minimap'
import { Box } from '../../components/ui/Box'
import type { Size } from '../../hooks/useSize'
import { GAP } from '../../themes'
import type { GameOnShow } from './gameOnShow'
import { styles } from './styles'

/** What the facts need, below the map and beside it. */
const LIST_HEIGHT = 170
const COLUMN = { width: 150, height: 320 }
/** A map any smaller keeps all of its room. */
const STRIP_FROM_HEIGHT = 250

export const STRIP_ROOM = STRIP_HEIGHT + GAP

/** The largest map that fits, with its facts in whatever room is left. */
export function MapPanel({
  game,
  detail,
  clock,
  teams,
  speed,
  width,
  height,
  onOpenPlayer,
}: GameOnShow & Size): ReactNode {
  const isBeside =
    height >= COLUMN.height && width - height - GAP >= COLUMN.width
  const hasFacts = isBeside || height >= STRIP_FROM_HEIGHT
  const size = Math.floor(
    Math.min(width, hasFacts && !isBeside ? height - STRIP_ROOM : height),
  )
  return (
    <Box
      style={[
        styles.stack,
        styles.paintedLast,
        isBeside && styles.beside,
        { width },
      ]}
    >
      <Minimap
        game={game}
        detail={detail}
        size={size}
        speed={speed}
        onOpenPlayer={onOpenPlayer}
      />
      {hasFacts && (
        <MapFacts
          game={game}
          clock={clock}
          detail={detail}
          teams={teams}
          form={
            isBeside
              ? 'column'
              : height - size - GAP < LIST_HEIGHT
                ? 'strip'
                : 'list'
          }
        />
      )}
    </Box>
  )
}
