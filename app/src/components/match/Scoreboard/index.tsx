import { playerKey } from '@lmt/core/game/playerKey'
import { hasBuyback } from '@lmt/core/game/buyback'
import { TEAM_SIZE } from '@lmt/core/game/draft'
import type { Player } from '@lmt/core/model/game'
import type { GameHeader } from '@lmt/core/model/series'
import clamp from 'lodash/clamp'
import sortBy from 'lodash/sortBy'
import { memo, useMemo, type ReactNode } from 'react'
import { sortPlayers } from '../../../functions/scoreboardSort'
import { useDebounced } from '../../../hooks/useDebounced'
import { useFormat } from '../../../hooks/useFormat'
import { beatOf, type MomentClock } from '../../../hooks/useMoment'
import { useScoreboardSort } from '../../../hooks/useScoreboardSort'
import { useStrings } from '../../../hooks/useStrings'
import { Box } from '../../ui/Box'
import { Glide } from '../../ui/Glide'
import { Notice } from '../../ui/Notice'
import { Scroll } from '../../ui/Scroll'
import { useDenseScale } from '../../ui/Text/scale'
import { Columns } from './Columns'
import { Key } from './Key'
import { Row } from './Row'
import { styles } from './styles'

const ROW_HEIGHT = { least: 46, most: 56 }
/** The column headings and the key. */
const FRAME_HEIGHT = 56
const SLIDE_MS = 300

interface Props {
  game: GameHeader
  clock: MomentClock
  players: Player[]
  width: number
  /** The room to fill. Without it, the board is as tall as its rows. */
  height?: number
  onOpenPlayer(playerKey: string): void
}

export const Scoreboard = memo(function Scoreboard({
  game,
  clock,
  players,
  width,
  height,
  onOpenPlayer,
}: Props): ReactNode {
  const t = useStrings()
  const format = useFormat()
  const sort = useScoreboardSort()
  const fitting = Math.floor(((height ?? 0) - FRAME_HEIGHT) / (2 * TEAM_SIZE))
  const rowHeight = clamp(
    fitting,
    ROW_HEIGHT.least * useDenseScale(),
    ROW_HEIGHT.most,
  )
  const place = useMemo(
    () => [styles.place, { height: rowHeight }],
    [rowHeight],
  )
  // Only a new rank slides. New room, as when the screen opens, just stretches the rows.
  const slideMs = useDebounced(rowHeight, SLIDE_MS) === rowHeight ? SLIDE_MS : 0
  const ranked = sortPlayers(players, sort)
  // Rows slide to their ranks at once. Moving them in the tree, for screen readers, would cut that short.
  const readingOrder = useDebounced(
    ranked.map(playerKey).join(),
    SLIDE_MS + 50,
  ).split(',')
  if (players.length === 0)
    return (
      <Notice
        icon='groups'
        message={t('match.scoreboard.empty')}
      />
    )

  const barStat = sort.column === 'team' ? 'netWorth' : sort.column
  const highest = Math.max(1, ...players.map((player) => player[barStat]))
  const barStep = width / 100
  const isLive = game.status === 'live'
  return (
    <Box style={[styles.board, height === undefined && styles.pinned]}>
      <Columns
        sort={sort}
        width={width}
      />
      <Scroll>
        <Box style={{ height: players.length * rowHeight }}>
          {sortBy(players, (player) =>
            readingOrder.indexOf(playerKey(player)),
          ).map((player) => (
            <Glide
              key={playerKey(player)}
              x={0}
              y={ranked.indexOf(player) * rowHeight}
              ms={slideMs}
              easing='ease-in-out'
              style={place}
            >
              <Row
                format={format}
                player={player}
                sorted={sort.column}
                barWidth={
                  barStep *
                  Math.round((100 * Math.max(player[barStat], 0)) / highest)
                }
                canBuyBack={isLive && hasBuyback(player, game.clockSec)}
                isLive={isLive}
                beat={player.respawnSec > 0 ? beatOf(game, clock) : null}
                width={width}
                onOpen={onOpenPlayer}
              />
            </Glide>
          ))}
        </Box>
        {isLive && <Key />}
      </Scroll>
    </Box>
  )
})
