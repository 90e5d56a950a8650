import { playerKey } from '@lmt/core/game/playerKey'
import { formatClock } from '@lmt/core/game/clock'
import type { Player } from '@lmt/core/model/game'
import type { ReactNode } from 'react'
import { heroName } from '../../../functions/gameNames'
import type { Beat } from '../../../hooks/useMoment'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Glyph } from '../../items/Glyph'
import { HeroIcon } from '../../items/HeroIcon'
import { Box } from '../../ui/Box'
import { Text } from '../../ui/Text'
import { Countdown } from '../Countdown'
import { styles } from './styles'

/** With more dead than this, each countdown goes under its hero, so that a whole team fits a small phone. */
const MOST_SIDE_BY_SIDE = 3

export function Respawns({
  players,
  beat,
  named,
}: {
  players: Player[]
  beat: Beat | null
  /** For where each hero has a line of its own. */
  named: boolean
}): ReactNode {
  const t = useStrings()
  const dead = players.filter(({ respawnSec }) => respawnSec > 0)
  if (dead.length === 0)
    return (
      <Text
        dense
        color={theme.figure}
      >
        {t('match.map.allAlive')}
      </Text>
    )
  const isCrowded = !named && dead.length > MOST_SIDE_BY_SIDE
  return dead.map((player) => (
    <Box
      key={playerKey(player)}
      accessible
      collapsable
      role='img'
      aria-label={`${heroName(t, player.heroId)}, ${t('match.scoreboard.respawn', { seconds: player.respawnSec })}`}
      style={isCrowded ? styles.stackedTimer : styles.timer}
    >
      <HeroIcon
        heroId={player.heroId}
        size={22}
      />
      {named && (
        <Text
          dense
          variant='caption'
          color={theme.figure}
          numberOfLines={1}
          style={styles.name}
        >
          {heroName(t, player.heroId)}
        </Text>
      )}
      <Countdown
        seconds={player.respawnSec}
        beat={beat}
        variant={isCrowded ? 'caption' : 'body'}
        color={theme[player.side]}
        format={(seconds) => t('match.map.seconds', { seconds })}
      />
    </Box>
  ))
}

export function RoshanTimer({
  seconds,
  beat,
}: {
  seconds: number
  beat: Beat | null
}): ReactNode {
  const t = useStrings()
  const up = t('match.map.roshanUp')
  return (
    <Box
      accessible
      collapsable
      role='img'
      aria-label={`${t('match.map.roshan')}, ${seconds > 0 ? formatClock(seconds) : up}`}
      style={styles.timer}
    >
      <Glyph
        name='daemon-skull'
        size={20}
        color={theme.subtext}
      />
      {seconds > 0 ? (
        <Countdown
          seconds={seconds}
          beat={beat}
          color={theme.gold}
          format={formatClock}
        />
      ) : (
        <Text
          bold
          dense
        >
          {up}
        </Text>
      )}
    </Box>
  )
}
