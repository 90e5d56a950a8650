import type { Tape } from '@lmt/core/feed/tape'
import type { Cast } from '@lmt/core/model/cast'
import type { GameDetail } from '@lmt/core/model/game'
import type { MatchState } from '@lmt/core/model/match'
import type { GameHeader } from '@lmt/core/model/series'
import { useIsFocused } from '@react-navigation/native'
import { skipToken, type UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'
import { mayHaveCasts } from '../functions/settled'
import { downloadGame } from '../services/feeds'
import { serverNow } from '../services/serverClock'
import { useCastTime } from './useCastTime'
import { useMatchAt } from './useMatchAt'
import { useMatchFeed } from './useMatchFeed'
import type { MomentClock } from './useMoment'
import { useCastDelay } from './usePlayer'
import { useScreenQuery } from './useScreenQuery'

const NO_CASTS: Cast[] = []

/** The latest state of a match that the fan may see, and their chosen game in it. */
export interface MatchEdge {
  feed: UseQueryResult
  /** For an earlier game of the series, whose detail is fetched by itself. */
  earlierGame: UseQueryResult
  tape: Tape | undefined
  casts: Cast[]
  /** Infinity, unless the stats wait for a cast. */
  time: number
  clock: MomentClock
  state: MatchState | null
  newestNumber: number | undefined
  gameNumber: number | undefined
  /** Undefined before the first game, and for a game that no source named. */
  header: GameHeader | undefined
  detail: GameDetail | undefined
  /** Undefined follows the newest game. */
  pick(number: number | undefined): void
}

export function useMatchEdge(matchId: string): MatchEdge {
  const feed = useMatchFeed(matchId, { active: useIsFocused() })
  const tape = feed.data?.tape
  const { delayMs, frozenAt } = useCastDelay(matchId)
  const time = useCastTime(matchId)
  const state = useMatchAt(matchId, tape, time)

  const [picked, pick] = useState<number>()
  const games = state?.series.games ?? []
  const newestNumber = (
    games.find(({ id }) => id === state?.game?.id) ?? games.at(-1)
  )?.number
  const gameNumber = picked ?? newestNumber
  const header = games.find(({ number }) => number === gameNumber)
  const gameId = header?.id

  const earlierId =
    header?.startedAt && gameId !== state?.game?.id ? gameId : undefined
  const earlierGame = useScreenQuery({
    queryKey: ['game', earlierId],
    queryFn: earlierId ? () => downloadGame(earlierId) : skipToken,
    staleTime: Infinity,
  })

  return {
    feed,
    earlierGame,
    tape,
    casts:
      feed.data && mayHaveCasts(feed.data.tape.head, serverNow())
        ? feed.data.casts.value
        : NO_CASTS,
    time,
    clock: { lagMs: delayMs, frozenAt },
    state,
    newestNumber,
    gameNumber,
    header,
    detail:
      state?.game && state.game.id === gameId ? state.game : earlierGame.data,
    pick,
  }
}
