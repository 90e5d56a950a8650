import { hasBuyback } from '@lmt/core/game/buyback'
import type { Player } from '@lmt/core/model/game'
import type { GameHeader } from '@lmt/core/model/series'
import clamp from 'lodash/clamp'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { playerKey, sortPlayers } from '../../../functions/scoreboardSort'
import { runningSince } from '../../../hooks/useMoment'
import { useScoreboardSort } from '../../../hooks/useScoreboardSort'
import { Notice } from '../../ui/Notice'
import { useDenseScale } from '../../ui/Text/scale'
import { Columns } from './Columns'
import { Key } from './Key'
import { Place } from './Place'
import { Row } from './Row'
import { styles } from './styles'

const ROW_HEIGHT = 47
const ONE_LINE_FROM = 660

interface Props {
  game: GameHeader
  players: Player[]
  width: number
  /** As tall as its rows, for a column that holds more below it. */
  isPinned?: boolean
  onOpenPlayer(playerKey: string): void
}

export const Scoreboard = memo(function Scoreboard({
  game,
  players,
  width,
  isPinned = false,
  onOpenPlayer,
}: Props): ReactNode {
  const { t } = useTranslation()
  const sort = useScoreboardSort()
  const rowHeight = ROW_HEIGHT * useDenseScale()
  if (players.length === 0)
    return (
      <Notice
        icon='groups'
        message={t('match.scoreboard.empty')}
      />
    )

  const barStat = sort.column === 'team' ? 'netWorth' : sort.column
  const highest = Math.max(1, ...players.map((player) => player[barStat]))
  const isOneLine = width >= ONE_LINE_FROM
  const timers = game.status === 'live' ? { since: runningSince(game) } : null
  return (
    <View style={[styles.board, isPinned && styles.pinned]}>
      <Columns
        sort={sort}
        isOneLine={isOneLine}
      />
      <ScrollView>
        <View style={{ height: players.length * rowHeight }}>
          {sortPlayers(players, sort).map((player, rank) => (
            <Place
              key={playerKey(player)}
              rank={rank}
              height={rowHeight}
            >
              <Row
                player={player}
                sorted={sort.column}
                barShare={Math.max(player[barStat], 0) / highest}
                canBuyBack={
                  timers !== null && hasBuyback(player, game.clockSec)
                }
                timers={timers}
                itemSize={clamp(Math.floor(width / 19), 16, 22)}
                isOneLine={isOneLine}
                onOpen={onOpenPlayer}
              />
            </Place>
          ))}
        </View>
        {timers && <Key />}
      </ScrollView>
    </View>
  )
})
