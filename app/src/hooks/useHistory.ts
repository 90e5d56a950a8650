import { MINUTE_MS } from '@lmt/core/time'
import type { Tape } from '@lmt/core/feed/tape'
import {
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query'
import { statusOf } from '../services/api'
import { downloadHistory, type Span } from '../services/feeds'
import { usePollInterval } from './usePollInterval'

const GONE = 410
const KEEP_UNUSED_MS = 10 * MINUTE_MS

export const isHistoryGone = (error: unknown): boolean =>
  statusOf(error) === GONE

/** A past stretch of a match, downloaded once. Null asks for nothing. */
export function useHistory(
  matchId: string,
  span: Span | null,
): UseQueryResult<Tape> {
  const intervalMs = usePollInterval('match')
  const cache = useQueryClient().getQueryCache()
  const wanted =
    span &&
    (cache
      .findAll({ queryKey: ['history', matchId] })
      .map(({ queryKey }) => queryKey[2] as Span | null)
      .find((held) => held && held.from <= span.from && span.to <= held.to) ??
      span)
  return useQuery({
    queryKey: ['history', matchId, wanted],
    queryFn: wanted ? () => downloadHistory(matchId, wanted) : skipToken,
    staleTime: Infinity,
    gcTime: KEEP_UNUSED_MS,
    refetchInterval: ({ state }) =>
      state.status === 'error' && !isHistoryGone(state.error) && intervalMs,
    structuralSharing: false,
    meta: { transient: true },
  })
}
