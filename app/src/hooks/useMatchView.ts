import type { Cast } from '@lmt/core/model/cast'
import type { GameDetail } from '@lmt/core/model/game'
import type { GameHeader, Series } from '@lmt/core/model/series'
import { useIsFocused } from '@react-navigation/native'
import { skipToken, type UseQueryResult } from '@tanstack/react-query'
import { useState } from 'react'
import useLatestCallback from 'use-latest-callback'
import type { Spot } from '../functions/replay'
import { mayHaveCasts } from '../functions/settled'
import { trackOf, type Track } from '../functions/track'
import { downloadGame } from '../services/feeds'
import { serverNow } from '../services/serverClock'
import { useCastTime } from './useCastTime'
import { useMatchAt } from './useMatchAt'
import { useMatchFeed } from './useMatchFeed'
import type { MomentClock } from './useMoment'
import { useCastDelay } from './usePlayer'
import { useReplay, type Replay } from './useReplay'
import { useScreenQuery } from './useScreenQuery'
import { useSteadyState } from './useSteadyState'

const NO_CASTS: Cast[] = []

/** The one moment of a match that every part of Match Detail shows. */
export interface MatchOnShow {
  feed: UseQueryResult
  /** For an earlier game of the series, whose detail is fetched by itself. */
  earlierGame: UseQueryResult
  series: Series | undefined
  gameNumber: number | undefined
  /** Undefined before the first game, and for a game that no source named. */
  header: GameHeader | undefined
  detail: GameDetail | undefined
  casts: Cast[]
  /** The server time of the revision on show. */
  revisionTime: number
  clock: MomentClock
  isSynced: boolean
  /** Whether the match itself is still going, as far as the fan may know. */
  isLive: boolean
  /** Whether the screen follows the newest game, with nothing rewound. */
  isAtEdge: boolean
  track: Track | null
  replay: Replay
  pickGame(number: number): void
  seek(spot: Spot, isPlaying?: boolean): void
  goToEdge(): void
}

export function useMatchView(matchId: string): MatchOnShow {
  const feed = useMatchFeed(matchId, { active: useIsFocused() })
  const tape = feed.data?.tape

  // The edge is the latest state that the fan may see.
  const { delayMs, frozenAt } = useCastDelay(matchId)
  const edgeTime = useCastTime(matchId)
  const edge = useMatchAt(matchId, tape, edgeTime)

  const [picked, setPicked] = useState<number>()
  const games = edge?.series.games ?? []
  const newestNumber = (
    games.find(({ id }) => id === edge?.game?.id) ?? games.at(-1)
  )?.number
  const gameNumber = picked ?? newestNumber
  const edgeHeader = games.find(({ number }) => number === gameNumber)
  const gameId = edgeHeader?.id

  const earlierId =
    edgeHeader?.startedAt && gameId !== edge?.game?.id ? gameId : undefined
  const earlierGame = useScreenQuery({
    queryKey: ['game', earlierId],
    queryFn: earlierId ? () => downloadGame(earlierId) : skipToken,
    staleTime: Infinity,
  })
  const edgeDetail =
    edge?.game && edge.game.id === gameId ? edge.game : earlierGame.data

  const replay = useReplay(matchId, tape, edgeHeader, edgeTime)
  const { playhead, moment, setPlayhead } = replay
  const shown = useSteadyState(
    matchId,
    playhead ? (moment?.state ?? null) : edge,
  )
  const isLive = edge?.series.status === 'live'

  const pickGame = useLatestCallback((number: number) => {
    setPlayhead(null)
    setPicked(number === newestNumber ? undefined : number)
  })
  const seek = useLatestCallback((spot: Spot, isPlaying?: boolean) => {
    if (!gameId) return
    // The next game's start must not pull the fan out of this one.
    setPicked(gameNumber)
    setPlayhead({ gameId, spot, isPlaying: isPlaying ?? false })
  })
  const goToEdge = useLatestCallback(() => {
    setPlayhead(null)
    if (isLive) setPicked(undefined)
  })

  return {
    feed,
    earlierGame,
    series: shown?.series,
    gameNumber,
    header: shown?.series.games.find(({ id }) => id === gameId),
    detail: shown?.game && shown.game.id === gameId ? shown.game : edgeDetail,
    casts:
      feed.data && mayHaveCasts(feed.data.tape.head, serverNow())
        ? feed.data.casts.value
        : NO_CASTS,
    revisionTime: shown?.time ?? 0,
    clock: { lagMs: delayMs, frozenAt: moment?.time ?? frozenAt },
    isSynced: edgeTime !== Infinity,
    isLive,
    isAtEdge: !playhead && gameNumber === newestNumber,
    track:
      edgeHeader && edgeDetail
        ? trackOf(edgeHeader.clockSec, edgeDetail.graph)
        : null,
    replay,
    pickGame,
    seek,
    goToEdge,
  }
}
