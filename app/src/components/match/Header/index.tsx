import { contendersBySide } from '@lmt/core/game/sides'
import type { Side } from '@lmt/core/model/series'
import type { ReactNode } from 'react'
import { useStrings } from '../../../hooks/useStrings'
import { Box } from '../../ui/Box'
import { Card } from '../../ui/Card'
import { Text } from '../../ui/Text'
import { Kills } from './Kills'
import { Status, type StatusProps } from './Status'
import { styles } from './styles'
import { TeamBlock } from './TeamBlock'

const LOGOS_FROM_WIDTH = 340

interface Props extends StatusProps {
  width: number
  /** The draft. */
  children?: ReactNode
}

export function Header({
  series,
  game,
  clock,
  behind,
  width,
  children,
}: Props): ReactNode {
  const t = useStrings()
  const contenders = contendersBySide(series, game)
  const radiantLead = game && !game.winner ? game.netWorthLead : 0
  const teamBlock = (side: Side): ReactNode => (
    <TeamBlock
      {...contenders[side]}
      side={side}
      bestOf={series.bestOf}
      hasSide={Boolean(game?.startedAt)}
      hasWon={game?.winner === side}
      lead={Math.max(side === 'radiant' ? radiantLead : -radiantLead, 0)}
      showsLogo={width >= LOGOS_FROM_WIDTH}
    />
  )
  const hasKills =
    game &&
    game.status !== 'draft' &&
    (game.startedAt !== null || game.killsRadiant + game.killsDire > 0)
  const hasScore = series.status === 'live' || series.status === 'finished'
  const wins = { a: contenders.radiant.wins, b: contenders.dire.wins }
  return (
    <Card style={styles.card}>
      <Box
        collapsable
        style={styles.teams}
      >
        {teamBlock('radiant')}
        <Box
          collapsable
          style={styles.score}
        >
          {hasKills ? (
            <Kills
              radiant={game.killsRadiant}
              dire={game.killsDire}
              radiantWins={wins.a}
              direWins={wins.b}
            />
          ) : (
            <Text
              bold
              dense
              aria-label={hasScore ? t('common.card.series', wins) : undefined}
              style={styles.figures}
            >
              {hasScore ? `${wins.a} – ${wins.b}` : t('match.header.versus')}
            </Text>
          )}
          <Status
            series={series}
            game={game}
            clock={clock}
            behind={behind}
          />
        </Box>
        {teamBlock('dire')}
      </Box>
      {children}
    </Card>
  )
}
