import type { MatchView } from '@lmt/core/api/matches'
import { matchView } from '@lmt/core/views/match'
import xor from 'lodash/xor'
import { useEffect } from 'react'
import { useLiveList } from './useLiveList'

interface Page {
  dataUpdatedAt: number
  refetch(): unknown
}

/**
 * Keeps a page's matches moving from the lean live list, at a fraction of what polling the page
 * would cost. The page is fetched again only when a match that `belongs` on it starts or ends.
 */
export function useKeptLive(
  page: Page,
  matches: MatchView[] | undefined,
  belongs: (match: MatchView) => boolean,
): MatchView[] {
  const { data, dataUpdatedAt: liveAt } = useLiveList()
  const isNewer = data && matches && liveAt > page.dataUpdatedAt
  const live = new Map(
    (isNewer ? data.value.matches : [])
      .map(({ series, viewers }) => matchView(series, viewers))
      .filter(belongs)
      .map((match) => [match.id, match]),
  )
  const shownLive = matches
    ?.filter(({ status }) => status === 'live')
    .map(({ id }) => id)
  const isBehind = isNewer && xor(shownLive, [...live.keys()]).length > 0

  const { refetch } = page
  useEffect(() => {
    if (isBehind) void refetch()
  }, [isBehind, refetch])

  return (matches ?? []).map((match) => live.get(match.id) ?? match)
}
