import type { TeamReply } from '@lmt/core/api/matches'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { FollowStar } from '../../components/generic/FollowStar'
import { MatchesPage } from '../../components/generic/MatchesPage'
import { Screen } from '../../components/ui/Screen'
import { teamFacts } from '../../functions/teamFacts'
import { useScreenQuery } from '../../hooks/useScreenQuery'
import { useStrings } from '../../hooks/useStrings'
import type { RootParams } from '../../routes/params'
import { getJson } from '../../services/api'

export function TeamScreen({
  route,
}: NativeStackScreenProps<RootParams, 'team'>): ReactNode {
  const t = useStrings()
  const { teamId } = route.params
  const query = useScreenQuery({
    queryKey: ['team', teamId],
    queryFn: () => getJson<TeamReply>(`/teams/${encodeURIComponent(teamId)}`),
  })
  const team = query.data?.team
  return (
    <Screen
      pushed
      title={team?.name ?? t('browse.team.title')}
      subtitle={team && teamFacts(team)}
      actions={
        team && (
          <FollowStar
            targetType='team'
            target={team}
          />
        )
      }
      updatedAt={query.dataUpdatedAt}
    >
      <MatchesPage
        query={query}
        belongs={({ teamAId, teamBId }) => [teamAId, teamBId].includes(teamId)}
        emptyMessage={t('browse.team.none')}
      />
    </Screen>
  )
}
