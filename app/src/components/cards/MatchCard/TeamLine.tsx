import type { Side, Team } from '@lmt/core/model/series'
import type { ReactNode } from 'react'
import { useFormat } from '../../../hooks/useFormat'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { TeamLogo } from '../../generic/TeamLogo'
import { Box } from '../../ui/Box'
import { Text } from '../../ui/Text'
import { styles } from './styles'

export interface TeamLineProps {
  team: Team | null
  /** Null before the match starts. */
  wins: number | null
  hasLost: boolean
  /** Its figures in the game that is running. */
  inGame: { side: Side; kills: number; lead: number } | null
}

export function TeamLine({
  team,
  wins,
  hasLost,
  inGame,
}: TeamLineProps): ReactNode {
  const t = useStrings()
  const format = useFormat()
  const ink = hasLost || !team ? theme.subtext : theme.text
  return (
    <Box style={styles.row}>
      <TeamLogo
        team={team}
        color={inGame ? theme[inGame.side] : undefined}
      />
      <Box style={[styles.row, styles.grow]}>
        <Text
          variant='strong'
          color={ink}
          numberOfLines={1}
          style={styles.name}
        >
          {team?.name ?? t('common.tbd')}
        </Text>
        {inGame && inGame.lead > 0 && (
          <Text
            variant='subtext'
            color={theme.gold}
          >
            ▲{format.compact(inGame.lead)}
          </Text>
        )}
      </Box>
      {inGame && (
        <Text
          bold
          color={theme[inGame.side]}
          style={styles.kills}
        >
          {inGame.kills}
        </Text>
      )}
      {wins !== null && (
        <Box style={styles.winsBox}>
          <Text
            bold
            color={ink}
            style={styles.wins}
          >
            {wins}
          </Text>
        </Box>
      )}
    </Box>
  )
}
