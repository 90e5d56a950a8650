import type { Series } from '@lmt/core/model/series'
import useLatestCallback from 'use-latest-callback'
import type { Spot } from '../functions/replay'
import { trackOf, type Track } from '../functions/track'
import type { MatchEdge } from './useMatchEdge'
import { useReplay, type Replay } from './useReplay'
import { useSteadyState } from './useSteadyState'

/** The one moment of a match that every part of Match Detail shows. */
export interface MatchOnShow extends Pick<
  MatchEdge,
  | 'feed'
  | 'earlierGame'
  | 'casts'
  | 'clock'
  | 'gameNumber'
  | 'header'
  | 'detail'
> {
  series: Series | undefined
  /** The server time of the revision on show. */
  revisionTime: number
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

export function useMatchView(matchId: string, edge: MatchEdge): MatchOnShow {
  const { gameNumber, newestNumber, pick } = edge
  const gameId = edge.header?.id
  const replay = useReplay(matchId, edge.tape, edge.header, edge.time)
  const { playhead, moment, setPlayhead } = replay
  const shown = useSteadyState(
    matchId,
    playhead ? (moment?.state ?? null) : edge.state,
  )
  const isLive = edge.state?.series.status === 'live'

  const pickGame = useLatestCallback((number: number) => {
    setPlayhead(null)
    pick(number === newestNumber ? undefined : number)
  })
  const seek = useLatestCallback((spot: Spot, isPlaying?: boolean) => {
    if (!gameId) return
    // The next game's start must not pull the fan out of this one.
    pick(gameNumber)
    setPlayhead({ gameId, spot, isPlaying: isPlaying ?? false })
  })
  const goToEdge = useLatestCallback(() => {
    setPlayhead(null)
    if (isLive) pick(undefined)
  })

  return {
    feed: edge.feed,
    earlierGame: edge.earlierGame,
    series: shown?.series,
    gameNumber,
    header: shown?.series.games.find(({ id }) => id === gameId),
    detail: shown?.game && shown.game.id === gameId ? shown.game : edge.detail,
    casts: edge.casts,
    revisionTime: shown?.time ?? 0,
    clock: moment ? { ...edge.clock, frozenAt: moment.time } : edge.clock,
    isSynced: edge.time !== Infinity,
    isLive,
    isAtEdge: !playhead && gameNumber === newestNumber,
    track:
      edge.header && edge.detail
        ? trackOf(edge.header.clockSec, edge.detail.graph)
        : null,
    replay,
    pickGame,
    seek,
    goToEdge,
  }
}
