import type { MatchView } from '@lmt/core/api/matches'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useKeptLive } from '../../../hooks/useKeptLive'
import { useStrings } from '../../../hooks/useStrings'
import { Notice } from '../../ui/Notice'
import { MatchSections } from '../MatchSections'
import { QueryNotice } from '../QueryNotice'

const STATUSES = ['live', 'scheduled', 'finished'] as const

interface Props {
  query: UseQueryResult<{ matches: MatchView[] }>
  belongs(match: MatchView): boolean
  emptyMessage: string
}

/** The live, upcoming and recent matches of a team or a league. */
export function MatchesPage({
  query,
  belongs,
  emptyMessage,
}: Props): ReactNode {
  const t = useStrings()
  const matches = useKeptLive(query, query.data?.matches, belongs)
  return (
    <MatchSections
      showsDay
      sections={STATUSES.map((status) => ({
        key: status,
        title: t(`browse.section.${status}`),
        data: matches.filter((match) => match.status === status),
      }))}
      ListEmptyComponent={
        query.data ? (
          <Notice
            icon='event-busy'
            message={emptyMessage}
          />
        ) : (
          <QueryNotice query={query} />
        )
      }
    />
  )
}
