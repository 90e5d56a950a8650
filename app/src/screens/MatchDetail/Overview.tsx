import type { ReactNode } from 'react'
import { Graphs } from '../../components/match/Graphs'
import { Box } from '../../components/ui/Box'
import { useSize } from '../../hooks/useSize'
import { GAP } from '../../themes'
import { MapPanel, STRIP_ROOM } from './MapPanel'
import type { GameOnShow } from './gameOnShow'
import { styles } from './styles'

const GRAPHS_HEIGHT = 210
const SMALLEST = 120

/** The map and the graphs together, in whichever arrangement leaves the map larger. */
export function Overview(onShow: GameOnShow): ReactNode {
  const [{ width, height }, ruler] = useSize()
  const above = {
    width,
    height: Math.min(width + STRIP_ROOM, height - GAP - GRAPHS_HEIGHT),
  }
  const beside = {
    width: Math.floor(
      Math.min(width / 2, Math.max(height - STRIP_ROOM, SMALLEST + STRIP_ROOM)),
    ),
    height,
  }
  const isBeside = beside.width > above.height - STRIP_ROOM
  const graphs = isBeside
    ? { width: width - beside.width - GAP, height }
    : { width, height: height - above.height - GAP }
  return (
    <Box style={[styles.overview, isBeside && styles.beside]}>
      {ruler}
      {height >= SMALLEST && (
        <>
          <MapPanel
            {...onShow}
            {...(isBeside ? beside : above)}
          />
          <Graphs
            detail={onShow.detail}
            clockSec={onShow.game.clockSec}
            teams={onShow.teams}
            {...graphs}
          />
        </>
      )}
    </Box>
  )
}
