import type { SearchReply } from '@lmt/core/api/matches'
import type { UseQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { MatchSections } from '../../components/generic/MatchSections'
import { Box } from '../../components/ui/Box'
import { Notice } from '../../components/ui/Notice'
import { useKeptLive } from '../../hooks/useKeptLive'
import { useStrings } from '../../hooks/useStrings'
import { Names } from './Names'

interface Props {
  query: UseQueryResult<SearchReply>
  found: SearchReply
}

export function Results({ query, found }: Props): ReactNode {
  const t = useStrings()
  const { teams, leagues } = found
  const matches = useKeptLive(query, found.matches, ({ id }) =>
    found.matches.some((match) => match.id === id),
  )
  // Kept at the top, clear of the keyboard.
  if (teams.length + leagues.length + matches.length === 0)
    return (
      <Box>
        <Notice
          icon='search-off'
          message={t('browse.search.none')}
        />
      </Box>
    )

  return (
    <MatchSections
      showsDay
      sections={[
        { key: 'matches', title: t('browse.search.matches'), data: matches },
      ]}
      ListHeaderComponent={
        teams.length + leagues.length > 0 ? (
          <Names
            teams={teams}
            leagues={leagues}
          />
        ) : null
      }
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
    />
  )
}
