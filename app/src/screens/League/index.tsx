import type { LeagueReply } from '@lmt/core/api/matches'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { FollowStar } from '../../components/generic/FollowStar'
import { MatchesPage } from '../../components/generic/MatchesPage'
import { Screen } from '../../components/ui/Screen'
import { useLeagueFacts } from '../../hooks/useLeagueFacts'
import { useScreenQuery } from '../../hooks/useScreenQuery'
import { useStrings } from '../../hooks/useStrings'
import type { RootParams } from '../../routes/params'
import { getJson } from '../../services/api'

export function LeagueScreen({
  route,
}: NativeStackScreenProps<RootParams, 'league'>): ReactNode {
  const t = useStrings()
  const leagueFacts = useLeagueFacts()
  const { leagueId } = route.params
  const query = useScreenQuery({
    queryKey: ['league', leagueId],
    queryFn: () =>
      getJson<LeagueReply>(`/leagues/${encodeURIComponent(leagueId)}`),
  })
  const league = query.data?.league
  return (
    <Screen
      pushed
      title={league?.name ?? t('browse.league.title')}
      subtitle={league && leagueFacts(league)}
      actions={
        league && (
          <FollowStar
            targetType='league'
            target={league}
          />
        )
      }
      updatedAt={query.dataUpdatedAt}
    >
      <MatchesPage
        query={query}
        belongs={(match) => match.leagueId === leagueId}
        emptyMessage={t('browse.league.none')}
      />
    </Screen>
  )
}
