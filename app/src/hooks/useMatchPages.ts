import type { MatchPage } from '@lmt/core/api/matches'
import { useIsFocused } from '@react-navigation/native'
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { startOfDay } from 'date-fns/startOfDay'
import { subDays } from 'date-fns/subDays'
import { getJson, type Params } from '../services/api'
import { serverNow } from '../services/serverClock'
import { usePollInterval } from './usePollInterval'

const RECENT_DAYS = 14

export type Segment = 'upcoming' | 'recent'

/** From a midnight, so that the first day is whole and a time zone's fans share one cached reply. */
function filtersOf(segment: Segment): Params {
  if (segment === 'upcoming') return { status: 'scheduled' }
  const from = startOfDay(subDays(serverNow(), RECENT_DAYS))
  return { status: 'finished', from: from.toISOString() }
}

/** Fetched when the screen shows, and then polled only to get past a failure. */
export function useMatchPages(
  segment: Segment,
): UseInfiniteQueryResult<InfiniteData<MatchPage>> {
  const intervalMs = usePollInterval('list')
  return useInfiniteQuery({
    queryKey: ['schedule', segment],
    queryFn: ({ pageParam: cursor }) =>
      getJson<MatchPage>('/matches', { ...filtersOf(segment), cursor }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    staleTime: intervalMs,
    refetchInterval: ({ state }) => state.status === 'error' && intervalMs,
    subscribed: useIsFocused(),
  })
}
