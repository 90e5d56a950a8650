import type { Tape } from '@lmt/core/feed/tape'
import type { GameHeader } from '@lmt/core/model/series'
import compact from 'lodash/compact'
import { useEffect, useEffectEvent, useState } from 'react'
import {
  momentAt,
  type Moment,
  type Recording,
  type Spot,
} from '../functions/replay'
import { serverNow } from '../services/serverClock'
import { isHistoryGone, useHistory } from './useHistory'

const STEP_MS = 500

export interface Playhead {
  gameId: string
  spot: Spot
  isPlaying: boolean
}

export interface Replay {
  /** Null while the screen keeps up with the match. */
  playhead: Playhead | null
  /** Null with no playhead, or while its history is on the way. */
  moment: Moment | null
  recording: Recording | null
  problem: 'gone' | 'failed' | null
  speed: number
  setSpeed(speed: number): void
  setPlayhead(playhead: Playhead | null): void
}

/** Rewinds one game, never past `castTime`. The history is downloaded only once a spot needs it. */
export function useReplay(
  matchId: string,
  tape: Tape | undefined,
  game: GameHeader | undefined,
  castTime: number,
): Replay {
  const [chosen, setPlayhead] = useState<Playhead | null>(null)
  const [speed, setSpeed] = useState(1)
  const playhead = chosen?.gameId === game?.id ? chosen : null

  const recent: Recording | null =
    tape && game?.startedAt
      ? {
          gameId: game.id,
          from: game.startedAt,
          to: Math.min(
            game.endedAt ?? Infinity,
            castTime,
            Math.max(serverNow(), tape.head.time),
          ),
          tapes: [tape],
        }
      : null
  const recentMoment = recent && playhead && momentAt(recent, playhead.spot)
  const needsHistory = tape && recent && playhead && !recentMoment
  const history = useHistory(
    matchId,
    needsHistory
      ? {
          from: recent.from,
          to: Math.min(game?.endedAt ?? Infinity, tape.first.time),
        }
      : null,
  )
  const recording = recent && {
    ...recent,
    tapes: compact([tape, history.data]),
  }
  const moment =
    recentMoment ??
    (recording && playhead && momentAt(recording, playhead.spot))

  const step = useEffectEvent(() => {
    if (!playhead || !moment || !recording) return
    const time = moment.time + STEP_MS * speed
    // At normal speed a live game stays as far behind as the fan put it.
    const hasCaughtUp =
      time >= recording.to && (speed > 1 || game?.status === 'finished')
    setPlayhead(hasCaughtUp ? null : { ...playhead, spot: { time } })
  })
  const isPlaying = playhead?.isPlaying
  useEffect(() => {
    if (!isPlaying) return
    const timer = setInterval(step, STEP_MS)
    return () => clearInterval(timer)
  }, [isPlaying])

  const problem =
    history.error && (isHistoryGone(history.error) ? 'gone' : 'failed')
  return { playhead, moment, recording, problem, speed, setSpeed, setPlayhead }
}
