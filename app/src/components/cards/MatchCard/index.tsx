import type { MatchView } from '@lmt/core/api/matches'
import { formatClock } from '@lmt/core/game/clock'
import { killsOf, sideOfTeam } from '@lmt/core/game/sides'
import type { Team } from '@lmt/core/model/series'
import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'
import { matchPhase, phaseColor } from '../../../functions/matchPhase'
import { useAccent } from '../../../hooks/useAccent'
import { useFormat } from '../../../hooks/useFormat'
import { useStrings } from '../../../hooks/useStrings'
import { serverNow } from '../../../services/serverClock'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Card } from '../../ui/Card'
import { Icon } from '../../ui/Icon'
import { Tag } from '../../ui/Tag'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'
import { styles } from './styles'
import { TeamLine, type TeamLineProps } from './TeamLine'

interface Props {
  match: MatchView
  isFollowed?: boolean
  /** For a list that is not grouped by day. */
  showsDay?: boolean
}

export const MatchCard = memo(function MatchCard({
  match,
  isFollowed = false,
  showsDay = false,
}: Props): ReactNode {
  const t = useStrings()
  const format = useFormat()
  const accent = useAccent()
  const navigation = useNavigation()

  const latest = match.games.at(-1)
  const phase = matchPhase(match.status, latest, serverNow())
  const isLive = match.status === 'live'
  const running = isLive && latest?.status === 'live' ? latest : undefined
  const lineOf = (
    team: Team | null,
    wins: number,
    rivalWins: number,
  ): TeamLineProps => {
    const side = running && sideOfTeam(running, team?.id)
    return {
      team,
      wins: isLive || match.status === 'finished' ? wins : null,
      hasLost: match.status === 'finished' && wins < rivalWins,
      inGame: side
        ? {
            side,
            kills: killsOf(running, side),
            lead:
              side === 'radiant' ? running.netWorthLead : -running.netWorthLead,
          }
        : null,
    }
  }
  const a = lineOf(match.teamA, match.scoreA, match.scoreB)
  const b = lineOf(match.teamB, match.scoreB, match.scoreA)

  const start = [
    showsDay && format.day(match.scheduledAt),
    format.time(match.scheduledAt),
  ]
  const progress = [
    latest &&
      latest.status !== 'finished' &&
      t('common.game', { number: latest.number }),
    running && formatClock(running.clockSec),
  ]
  const details = [
    ...(isLive ? progress : start),
    t('common.bestOf', { games: match.bestOf }),
  ]
    .filter(Boolean)
    .join(' · ')
  const label = [
    t('common.versus', {
      a: a.team?.name ?? t('common.tbd'),
      b: b.team?.name ?? t('common.tbd'),
    }),
    match.league.name,
    t(`common.phase.${phase}`),
    details,
    a.wins !== null && t('common.card.series', { a: a.wins, b: b.wins }),
    a.inGame &&
      t('common.card.kills', { a: a.inGame.kills, b: b.inGame?.kills }),
    isFollowed && t('common.card.followed'),
  ]

  return (
    <Touchable
      aria-label={label.filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('match', { matchId: match.id })}
    >
      <Card
        edge={isFollowed ? accent : isLive ? phaseColor(phase) : theme.line}
        style={styles.card}
      >
        <Box style={styles.row}>
          {isFollowed && (
            <Icon
              name='star'
              size={14}
              color={accent}
            />
          )}
          <Text
            variant='subtext'
            numberOfLines={1}
            style={styles.grow}
          >
            {[match.league.name, match.stage].filter(Boolean).join(' · ')}
          </Text>
          {phase !== 'scheduled' && (
            <Tag
              label={t(`common.phase.${phase}`)}
              color={phaseColor(phase)}
            />
          )}
        </Box>
        <TeamLine {...a} />
        <TeamLine {...b} />
        <Box style={styles.row}>
          <Text
            variant='subtext'
            color={theme.figure}
            style={styles.grow}
          >
            {details}
          </Text>
          {isLive && match.viewers > 0 && (
            <Text variant='subtext'>
              {t('common.card.viewers', {
                viewers: format.compact(match.viewers),
              })}
            </Text>
          )}
        </Box>
      </Card>
    </Touchable>
  )
})
