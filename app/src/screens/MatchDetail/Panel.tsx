import type { ReactNode } from 'react'
import { Graphs } from '../../components/match/Graphs'
import { LineUps } from '../../components/match/LineUps'
import { Log } from '../../components/match/Log'
import { Scoreboard } from '../../components/match/Scoreboard'
import { Scroll } from '../../components/ui/Scroll'
import type { MatchTab } from '../../functions/matchLayout'
import type { Spot } from '../../functions/replay'
import type { Size } from '../../hooks/useSize'
import { MapPanel } from './MapPanel'
import type { GameOnShow } from './gameOnShow'

/** With less room than this, the map scrolls. */
const SHORTEST_MAP = 270

interface Props extends Size {
  tab: Exclude<MatchTab, 'streams'>
  onShow: GameOnShow
  /** For the scoreboard: as tall as its rows, whatever the height. */
  isPinned?: boolean
  onJump(spot: Spot): void
}

export function Panel({
  tab,
  onShow,
  width,
  height,
  isPinned = false,
  onJump,
}: Props): ReactNode {
  const { game, detail, clock, teams, onOpenPlayer } = onShow
  switch (tab) {
    case 'scoreboard':
      if (game.status === 'draft')
        return (
          <LineUps
            detail={detail}
            teams={teams}
            isPinned={isPinned}
          />
        )

      return (
        <Scoreboard
          game={game}
          clock={clock}
          players={detail.players}
          width={width}
          height={isPinned ? undefined : height}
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
        <Scroll>
          <MapPanel
            {...onShow}
            width={width}
            height={Math.max(height, SHORTEST_MAP)}
          />
        </Scroll>
      )
  }
}
