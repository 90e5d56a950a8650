import type { StandingsGroup } from '@lmt/core/api/matches'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { TeamLogo } from '../../generic/TeamLogo'
import { Box } from '../../ui/Box'
import { Card } from '../../ui/Card'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'
import { styles } from './styles'

const COLUMNS = ['wins', 'losses', 'draws'] as const

export function StandingsCard({ group }: { group: StandingsGroup }): ReactNode {
  const t = useStrings()
  const navigation = useNavigation()
  return (
    <Card style={styles.card}>
      <Box style={styles.row}>
        <Text
          role='heading'
          variant='strong'
          numberOfLines={2}
          style={styles.name}
        >
          {group.name}
        </Text>
        {COLUMNS.map((column) => (
          <Text
            key={column}
            aria-hidden
            bold
            dense
            variant='subtext'
            style={styles.figure}
          >
            {t(`browse.event.short.${column}`)}
          </Text>
        ))}
      </Box>
      {group.standings.map(({ team, ...record }, index) => (
        <Touchable
          key={team.id}
          aria-label={t('browse.event.row', {
            ...record,
            place: index + 1,
            team: team.name,
          })}
          onPress={() => navigation.navigate('team', { teamId: team.id })}
          style={[styles.row, styles.ruled]}
        >
          <Text
            dense
            variant='subtext'
            style={styles.place}
          >
            {index + 1}
          </Text>
          <TeamLogo
            team={team}
            size={28}
          />
          <Text
            bold
            numberOfLines={1}
            style={styles.name}
          >
            {team.name}
          </Text>
          {COLUMNS.map((column) => (
            <Text
              key={column}
              dense
              bold={column === 'wins'}
              color={record[column] > 0 ? theme.text : theme.subtext}
              style={styles.figure}
            >
              {record[column]}
            </Text>
          ))}
        </Touchable>
      ))}
    </Card>
  )
}
