import type { Mirror } from '@lmt/core/feed/mirror'
import type { LiveList } from '@lmt/core/model/live'
import type { UseQueryResult } from '@tanstack/react-query'
import { pollLiveList } from '../services/feeds'
import { useScreenQuery } from './useScreenQuery'

export const LIVE_LIST_KEY = ['live']

export const useLiveList = (): UseQueryResult<Mirror<LiveList>> =>
  useScreenQuery({
    queryKey: LIVE_LIST_KEY,
    queryFn: ({ client }) => pollLiveList(client.getQueryData(LIVE_LIST_KEY)),
    structuralSharing: false,
    polls: true,
  })
