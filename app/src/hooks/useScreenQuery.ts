import { useIsFocused } from '@react-navigation/native'
import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query'
import { usePollInterval } from './usePollInterval'

type Options<T> = UseQueryOptions<T> & {
  /** Whether to refresh at the list interval. A failed request is always tried again. */
  polls?: boolean
}

/** A query that runs only while its screen is the one showing. */
export function useScreenQuery<T>({
  polls = false,
  ...options
}: Options<T>): UseQueryResult<T> {
  const intervalMs = usePollInterval('list')
  return useQuery({
    staleTime: intervalMs,
    refetchInterval: ({ state }) =>
      (polls || state.status === 'error') && intervalMs,
    subscribed: useIsFocused(),
    ...options,
  })
}
