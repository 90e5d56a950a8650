import { formatClock } from '@lmt/core/game/clock'
import type { GameHeader, Series } from '@lmt/core/model/series'
import { gameHeaderView } from '@lmt/core/views/match'
import { memo, type ReactNode } from 'react'
import {
  matchPhase,
  phaseColor,
  type Phase,
} from '../../../functions/matchPhase'
import { useAccent } from '../../../hooks/useAccent'
import { useFormat } from '../../../hooks/useFormat'
import { useMomentTime, type MomentClock } from '../../../hooks/useMoment'
import { useStrings } from '../../../hooks/useStrings'
import { useTickingClock } from '../../../hooks/useTickingClock'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Tag } from '../../ui/Tag'
import { Text } from '../../ui/Text'
import { styles } from './styles'

export interface StatusProps {
  series: Series
  game: GameHeader | undefined
  clock: MomentClock
  /** Said in place of "Live", which the screen then is not. */
  behind: 'replay' | 'synced' | null
}

function Clock({
  game,
  clock,
}: {
  game: GameHeader
  clock: MomentClock
}): ReactNode {
  return (
    <Text
      dense
      role='timer'
      variant='subtext'
      color={theme.figure}
    >
      {formatClock(useTickingClock(game, clock))}
    </Text>
  )
}

const PhaseTag = memo(function PhaseTag({
  phase,
  behind,
}: { phase: Phase } & Pick<StatusProps, 'behind'>): ReactNode {
  const t = useStrings()
  const accent = useAccent()
  return behind && phase === 'live' ? (
    <Tag
      label={t(`match.header.${behind}`)}
      color={accent}
    />
  ) : (
    <Tag
      label={t(`common.phase.${phase}`)}
      color={phaseColor(phase)}
    />
  )
})

export function Status({
  series,
  game,
  clock,
  behind,
}: StatusProps): ReactNode {
  const format = useFormat()
  const time = useMomentTime(clock, series.status === 'live')
  const latest = series.games.at(-1)
  // A later game that has only a result cannot be on show, so this one speaks for the match.
  const isCurrent = game
    ? !series.games.some(
        ({ number, startedAt }) => number > game.number && startedAt !== null,
      )
    : !latest
  const phase = isCurrent
    ? matchPhase(
        series.status,
        latest && gameHeaderView(series.id, latest),
        time,
      )
    : 'finished'
  if (phase === 'scheduled') {
    return (
      <Text
        dense
        variant='subtext'
        color={theme.figure}
      >
        {format.day(series.scheduledAt)} · {format.time(series.scheduledAt)}
      </Text>
    )
  }
  const hasClock =
    game && phase !== 'between' && (game.status === 'live' || game.clockSec > 0)
  return (
    <Box
      collapsable
      style={styles.status}
    >
      {hasClock && (
        <Clock
          key={game.id}
          game={game}
          clock={clock}
        />
      )}
      <PhaseTag
        phase={phase}
        behind={behind}
      />
    </Box>
  )
}
