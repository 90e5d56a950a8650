import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Graphs } from '../../components/match/Graphs'
import { MAP_FOOT, Minimap } from '../../components/match/Minimap'
import { useSize } from '../../hooks/useSize'
import { GAP } from '../../themes'
import type { GameOnShow } from './panels'
import { styles } from './styles'

const GRAPHS_HEIGHT = 190
const SMALLEST_MAP = 120
const TIMERS_FROM_HEIGHT = 260

/** The map and the graphs together, in whichever arrangement leaves the map larger. */
export function Overview({
  game,
  detail,
  teams,
  speed,
  onOpenPlayer,
}: GameOnShow): ReactNode {
  const [{ width, height }, onLayout] = useSize()
  const showsTimers = height >= TIMERS_FROM_HEIGHT
  const foot = showsTimers ? MAP_FOOT : 0
  const sizeAbove = Math.min(width, height - foot - GAP - GRAPHS_HEIGHT)
  const sizeBeside = Math.min(width / 2, height - foot)
  const isBeside = sizeBeside > sizeAbove
  const size = Math.floor(Math.max(sizeAbove, sizeBeside))
  const graphs = isBeside
    ? { width: width - size - GAP, height }
    : { width, height: height - size - foot - GAP }
  return (
    <View
      onLayout={onLayout}
      style={[styles.overview, isBeside && styles.beside]}
    >
      {size >= SMALLEST_MAP && (
        <>
          <Minimap
            game={game}
            detail={detail}
            size={size}
            speed={speed}
            showsTimers={showsTimers}
            onOpenPlayer={onOpenPlayer}
          />
          <Graphs
            detail={detail}
            clockSec={game.clockSec}
            teams={teams}
            {...graphs}
          />
        </>
      )}
    </View>
  )
}
