import type { SearchReply } from '@lmt/core/api/matches'
import { isSearchable } from '@lmt/core/text/search'
import { useState, type ReactNode } from 'react'
import { QueryNotice } from '../../components/generic/QueryNotice'
import { Box } from '../../components/ui/Box'
import { Screen } from '../../components/ui/Screen'
import { useDebounced } from '../../hooks/useDebounced'
import { useOffline } from '../../hooks/useOffline'
import { useScreenQuery } from '../../hooks/useScreenQuery'
import { useStrings } from '../../hooks/useStrings'
import { getJson } from '../../services/api'
import { Results } from './Results'
import { SearchField } from './SearchField'

const DEBOUNCE_MS = 300

export function SearchScreen(): ReactNode {
  const t = useStrings()
  const isOffline = useOffline()
  const [typed, setTyped] = useState('')
  const q = useDebounced(typed.trim(), DEBOUNCE_MS)
  const query = useScreenQuery<SearchReply>({
    queryKey: ['search', q],
    queryFn: ({ signal }) => getJson('/search', { q }, signal),
    enabled: isSearchable(q),
    // The last results stay while the next load, so that the list does not blink at each word.
    placeholderData: (last) =>
      isOffline || !isSearchable(q) ? undefined : last,
    // Saving every half-typed word would push the lists out of the offline cache.
    meta: { transient: true },
  })
  return (
    <Screen
      title={t('common.tabs.search')}
      updatedAt={query.dataUpdatedAt}
    >
      <SearchField
        value={typed}
        onChange={setTyped}
      />
      {isSearchable(typed) &&
        (query.data ? (
          <Results
            query={query}
            found={query.data}
          />
        ) : (
          <Box>
            <QueryNotice query={query} />
          </Box>
        ))}
    </Screen>
  )
}
