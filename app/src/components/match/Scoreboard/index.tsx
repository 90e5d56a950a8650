import { playerKey } from '@lmt/core/game/playerKey'
import { hasBuyback } from '@lmt/core/game/buyback'
import { TEAM_SIZE } from '@lmt/core/game/draft'
import type { Player } from '@lmt/core/model/game'
import type { GameHeader } from '@lmt/core/model/series'
import clamp from 'lodash/clamp'
import { memo, useDeferredValue, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { sortPlayers } from '../../../functions/scoreboardSort'
import { runningSince } from '../../../hooks/useMoment'
import { useScoreboardSort } from '../../../hooks/useScoreboardSort'
import { Notice } from '../../ui/Notice'
import { useDenseScale } from '../../ui/Text/scale'
import { Columns } from './Columns'
import { Key } from './Key'
import { Place } from './Place'
import { Row } from './Row'
import { styles } from './styles'

const ROW_HEIGHT = { least: 46, most: 56 }
/** The column headings and the key. */
const FRAME_HEIGHT = 56
const ONE_LINE_FROM = 660

interface Props {
  game: GameHeader
  players: Player[]
  width: number
  /** The room to fill. Without it, the board is as tall as its rows. */
  height?: number
  onOpenPlayer(playerKey: string): void
}

export const Scoreboard = memo(function Scoreboard({
  game,
  players,
  width,
  height,
  onOpenPlayer,
}: Props): ReactNode {
  const { t } = useTranslation()
  const sort = useScoreboardSort()
  const fitting = Math.floor(((height ?? 0) - FRAME_HEIGHT) / (2 * TEAM_SIZE))
  const rowHeight = clamp(
    fitting,
    ROW_HEIGHT.least * useDenseScale(),
    ROW_HEIGHT.most,
  )
  // Rows slide to their ranks at once. Their order in the tree, which only screen readers follow, can wait.
  const readingSort = useDeferredValue(sort)
  if (players.length === 0)
    return (
      <Notice
        icon='groups'
        message={t('match.scoreboard.empty')}
      />
    )

  const ranked = sortPlayers(players, sort)
  const barStat = sort.column === 'team' ? 'netWorth' : sort.column
  const highest = Math.max(1, ...players.map((player) => player[barStat]))
  const isOneLine = width >= ONE_LINE_FROM
  const isLive = game.status === 'live'
  return (
    <View style={[styles.board, height === undefined && styles.pinned]}>
      <Columns
        sort={sort}
        isOneLine={isOneLine}
      />
      <ScrollView>
        <View style={{ height: players.length * rowHeight }}>
          {sortPlayers(players, readingSort).map((player) => (
            <Place
              key={playerKey(player)}
              rank={ranked.indexOf(player)}
              height={rowHeight}
            >
              <Row
                player={player}
                sorted={sort.column}
                barPercent={Math.round(
                  (100 * Math.max(player[barStat], 0)) / highest,
                )}
                canBuyBack={isLive && hasBuyback(player, game.clockSec)}
                isLive={isLive}
                since={player.respawnSec > 0 ? runningSince(game) : null}

                width={width}
                isOneLine={isOneLine}
                onOpen={onOpenPlayer}
              />
            </Place>
          ))}
        </View>
        {isLive && <Key />}
      </ScrollView>
    </View>
  )
})
