import { playerKey } from '@lmt/core/game/playerKey'
import type { Player } from '@lmt/core/model/game'
import type { GameHeader } from '@lmt/core/model/series'
import { useDeferredValue, useMemo, type ReactNode } from 'react'
import { minutesBefore } from '../../../functions/chart'
import { playerName } from '../../../functions/gameNames'
import { useStrings } from '../../../hooks/useStrings'
import type { TeamNames } from '../../../hooks/useTeamNames'
import { theme, TOUCH } from '../../../themes'
import { HeroIcon } from '../../items/HeroIcon'
import { Box } from '../../ui/Box'
import { IconButton } from '../../ui/IconButton'
import { Scroll } from '../../ui/Scroll'
import { Touchable } from '../../ui/Touchable'
import { Chart } from '../Chart'
import { Items } from './Items'
import { KdaTimeline } from './KdaTimeline'
import { Skills } from './Skills'
import { styles } from './styles'
import { Summary } from './Summary'

const CHART_HEIGHT = 160

interface Props {
  player: Player
  players: Player[]
  game: GameHeader
  teams: TeamNames
  width: number
  /** Null closes the panel. */
  onOpen(playerKey: string | null): void
}

export function PlayerDetail({
  player,
  players,
  game,
  teams,
  width,
  onOpen,
}: Props): ReactNode {
  const t = useStrings()
  // What starts below the fold is drawn just after the panel has opened.
  const hasOpened = useDeferredValue(true, false)
  const { clockSec } = game
  const minuteNow = Math.ceil(clockSec / 60)
  const past = useMemo(
    () => minutesBefore(minuteNow, player.netWorthByMinute, 'netWorth'),
    [minuteNow, player.netWorthByMinute],
  )
  return (
    <Box
      testID='player-detail'
      style={styles.panel}
    >
      <Box style={styles.switcher}>
        {players.map((other) => (
          <Touchable
            key={playerKey(other)}
            role='radio'
            aria-checked={other === player}
            aria-label={playerName(t, other)}
            onPress={() => onOpen(playerKey(other))}
            style={styles.choice}
          >
            <HeroIcon
              heroId={other.heroId}
              size={Math.min(
                Math.floor((width - TOUCH) / players.length) - 4,
                30,
              )}
            />
            {other === player && (
              <Box
                style={[styles.chosen, { backgroundColor: theme[player.side] }]}
              />
            )}
          </Touchable>
        ))}
        <IconButton
          icon='close'
          label={t('common.close')}
          onPress={() => onOpen(null)}
        />
      </Box>
      <Scroll contentContainerStyle={styles.content}>
        <Summary
          player={player}
          game={game}
          teamName={teams[player.side].name}
        />
        <Items
          items={player.items}
          purchases={player.purchases}
        />
        {hasOpened && (
          <>
            <Chart
              title={t('match.stat.netWorth')}
              past={past}
              now={{
                minute: minuteNow,
                atSec: clockSec,
                value: player.netWorth,
              }}
              width={width}
              height={CHART_HEIGHT}
            />
            <Skills
              heroId={player.heroId}
              skills={player.skills}
            />
            <KdaTimeline
              marks={player.kdaMarks}
              clockSec={clockSec}
              width={width}
            />
          </>
        )}
      </Scroll>
    </Box>
  )
}
