import type { SearchReply } from '@lmt/core/api/matches'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { FollowStar } from '../../components/generic/FollowStar'
import { SectionTitle } from '../../components/generic/SectionTitle'
import { TeamLogo } from '../../components/generic/TeamLogo'
import { SearchRow } from '../../components/items/SearchRow'
import { Box } from '../../components/ui/Box'
import { Icon } from '../../components/ui/Icon'
import { teamFacts } from '../../functions/teamFacts'
import { useLeagueFacts } from '../../hooks/useLeagueFacts'
import { useStrings } from '../../hooks/useStrings'
import { theme } from '../../themes'
import { styles } from './styles'

export function Names({
  teams,
  leagues,
}: Pick<SearchReply, 'teams' | 'leagues'>): ReactNode {
  const t = useStrings()
  const navigation = useNavigation()
  const leagueFacts = useLeagueFacts()
  return (
    <Box style={styles.names}>
      {teams.length > 0 && <SectionTitle title={t('browse.search.teams')} />}
      {teams.map((team) => (
        <SearchRow
          key={team.id}
          emblem={<TeamLogo team={team} />}
          name={team.name}
          facts={teamFacts(team)}
          star={
            <FollowStar
              targetType='team'
              target={team}
            />
          }
          onPress={() => navigation.navigate('team', { teamId: team.id })}
        />
      ))}
      {leagues.length > 0 && (
        <SectionTitle title={t('browse.search.leagues')} />
      )}
      {leagues.map((league) => (
        <SearchRow
          key={league.id}
          emblem={
            <Icon
              name='emoji-events'
              size={32}
              color={theme.gold}
            />
          }
          name={league.name}
          facts={leagueFacts(league)}
          star={
            <FollowStar
              targetType='league'
              target={league}
            />
          }
          onPress={() => navigation.navigate('league', { leagueId: league.id })}
        />
      ))}
    </Box>
  )
}
