import type { FeaturedReply } from '@lmt/core/api/matches'
import type { ReactNode } from 'react'
import { QueryNotice } from '../../components/generic/QueryNotice'
import { Notice } from '../../components/ui/Notice'
import { Screen } from '../../components/ui/Screen'
import { useKeptLive } from '../../hooks/useKeptLive'
import { useLeagueFacts } from '../../hooks/useLeagueFacts'
import { useScreenQuery } from '../../hooks/useScreenQuery'
import { useStrings } from '../../hooks/useStrings'
import { getJson } from '../../services/api'
import { Coverage } from './Coverage'

export function FeaturedEventScreen(): ReactNode {
  const t = useStrings()
  const leagueFacts = useLeagueFacts()
  const query = useScreenQuery({
    queryKey: ['featured'],
    queryFn: () => getJson<FeaturedReply>('/events/featured'),
  })
  const event = query.data?.event
  const matches = useKeptLive(
    query,
    event?.matches,
    ({ leagueId }) => leagueId === event?.league.id,
  )
  return (
    <Screen
      pushed
      wide
      title={event?.league.name ?? t('live.featured')}
      subtitle={event ? leagueFacts(event.league) : undefined}
      updatedAt={query.dataUpdatedAt}
    >
      {event ? (
        <Coverage
          {...event}
          matches={matches}
        />
      ) : query.data ? (
        <Notice
          icon='emoji-events'
          message={t('browse.event.none')}
        />
      ) : (
        <QueryNotice query={query} />
      )}
    </Screen>
  )
}
