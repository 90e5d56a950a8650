import type { Contender } from '@lmt/core/game/sides'
import type { BestOf, Side } from '@lmt/core/model/series'
import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'
import { useFormat } from '../../../hooks/useFormat'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { SeriesPips } from '../../generic/SeriesPips'
import { TeamLogo } from '../../generic/TeamLogo'
import { Box } from '../../ui/Box'
import { Tag } from '../../ui/Tag'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'
import { styles } from './styles'

/** Two lines would break it in the middle. */
const LONG_WORD = /\S{11}/

interface Props extends Contender {
  side: Side
  bestOf: BestOf
  /** False until a game has put the teams on their sides. */
  hasSide: boolean
  hasWon: boolean
  /** 0 unless this team is ahead in net worth. */
  lead: number
  showsLogo: boolean
}

export const TeamBlock = memo(function TeamBlock({
  team,
  wins,
  side,
  bestOf,
  hasSide,
  hasWon,
  lead,
  showsLogo,
}: Props): ReactNode {
  const t = useStrings()
  const format = useFormat()
  const navigation = useNavigation()
  const isRight = side === 'dire'
  const name = team?.name ?? t('common.tbd')
  const label = [
    hasSide
      ? t('match.header.team', { name, side: t(`common.side.${side}`) })
      : name,
    hasWon && t('match.header.won'),
    lead > 0 && t('match.header.lead', { gold: format.whole(lead) }),
  ]
  return (
    <Touchable
      aria-label={label.filter(Boolean).join('. ')}
      disabled={!team}
      onPress={() => team && navigation.navigate('team', { teamId: team.id })}
      style={[styles.team, isRight && styles.mirrored]}
    >
      {showsLogo && (
        <TeamLogo
          team={team}
          size={36}
          color={hasSide ? theme[side] : undefined}
        />
      )}
      <Box style={styles.names}>
        <Text
          bold
          dense
          numberOfLines={LONG_WORD.test(name) ? 1 : 2}
          style={[styles.name, isRight && styles.right]}
        >
          {name}
        </Text>
        <Box style={[styles.standing, isRight && styles.mirrored]}>
          <SeriesPips
            wins={wins}
            bestOf={bestOf}
          />
          {hasWon && (
            <Tag
              label={t('match.header.won')}
              color={theme.gold}
            />
          )}
          {lead > 0 && (
            <Text
              bold
              dense
              numberOfLines={1}
              style={styles.lead}
            >
              ▲{format.compact(lead)}
            </Text>
          )}
        </Box>
      </Box>
    </Touchable>
  )
})
