import type { ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { Graphs } from '../../components/match/Graphs'
import { Log } from '../../components/match/Log'
import { MAP_FOOT, Minimap } from '../../components/match/Minimap'
import { Scoreboard } from '../../components/match/Scoreboard'
import type { MatchTab } from '../../functions/matchLayout'
import type { Spot } from '../../functions/replay'
import type { Size } from '../../hooks/useSize'
import type { GameOnShow } from './panels'

/** Any smaller and the map scrolls instead. */
const SMALLEST_MAP = 220

interface Props extends GameOnShow, Size {
  tab: Exclude<MatchTab, 'streams'>
  onJump(spot: Spot): void
}

export function Panel({
  tab,
  game,
  detail,
  teams,
  speed,
  width,
  height,
  onOpenPlayer,
  onJump,
}: Props): ReactNode {
  switch (tab) {
    case 'scoreboard':
      return (
        <Scoreboard
          game={game}
          players={detail.players}
          width={width}
          onOpenPlayer={onOpenPlayer}
        />
      )
    case 'log':
      return (
        <Log
          key={game.id}
          detail={detail}
          teams={teams}
          onJump={onJump}
        />
      )
    case 'graphs':
      return (
        <Graphs
          detail={detail}
          clockSec={game.clockSec}
          teams={teams}
          width={width}
          height={height}
        />
      )
    case 'map':
      return (
        <ScrollView>
          <Minimap
            game={game}
            detail={detail}
            size={Math.min(width, Math.max(height - MAP_FOOT, SMALLEST_MAP))}
            speed={speed}
            onOpenPlayer={onOpenPlayer}
          />
        </ScrollView>
      )
  }
}
