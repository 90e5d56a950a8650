import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { isSettled } from '../functions/settled'
import { pollMatch, type MatchFeed } from '../services/feeds'
import { serverNow } from '../services/serverClock'
import { usePollInterval } from './usePollInterval'

interface Options {
  /** False for a screen that is hidden. */
  active?: boolean
  /** Polls even after the match is over, for its casts. */
  forCasts?: boolean
}

/** A match's revisions and casts. However many use it, a match costs one request a tick. */
export function useMatchFeed(
  matchId: string,
  { active = true, forCasts = false }: Options = {},
): UseQueryResult<MatchFeed> {
  const intervalMs = usePollInterval('match')
  const canRest = (feed: MatchFeed | undefined): boolean =>
    !forCasts &&
    feed !== undefined &&
    isSettled(feed.tape.head.series, serverNow())
  return useQuery<MatchFeed>({
    queryKey: ['match', matchId],
    queryFn: ({ client, queryKey }) =>
      pollMatch(matchId, client.getQueryData(queryKey)),
    staleTime: ({ state }) => (canRest(state.data) ? Infinity : intervalMs),
    refetchInterval: ({ state }) => !canRest(state.data) && intervalMs,

    // The fold already shares what did not change.
    structuralSharing: false,
    subscribed: active,
  })
}
