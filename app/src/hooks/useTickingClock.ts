import type { GameHeader } from '@lmt/core/model/series'
import { useState } from 'react'
import { beatOf, useDriftSec, type MomentClock } from './useMoment'

/** The feed refreshes on its own beat, so a delivery can be this far behind the ticking clock. */
const JITTER_SEC = 4

/** The game clock between polls. It waits for a late delivery rather than stepping back. */
export function useTickingClock(game: GameHeader, clock: MomentClock): number {
  const beat = beatOf(game, clock)
  const clockSec = game.clockSec + useDriftSec(beat)
  const isRunning = clock.frozenAt === null && beat !== null
  const [shownSec, setShownSec] = useState(clockSec)
  if (isRunning && clockSec < shownSec && shownSec - clockSec <= JITTER_SEC)
    return shownSec
  if (clockSec !== shownSec) setShownSec(clockSec)
  return clockSec
}
