import type { GameHeader } from '@lmt/core/model/series'
import { use, useState } from 'react'
import { MomentContext, runningSince, useDriftSec } from './useMoment'

/** The feed refreshes on its own beat, so a delivery can be this far behind the ticking clock. */
const JITTER_SEC = 4

/** The game clock between polls. It waits for a late delivery rather than stepping back. */
export function useTickingClock(game: GameHeader): number {
  const since = runningSince(game)
  const clockSec = game.clockSec + useDriftSec(since)
  const isRunning = use(MomentContext).frozenAt === null && since !== null
  const [shownSec, setShownSec] = useState(clockSec)
  if (isRunning && clockSec < shownSec && shownSec - clockSec <= JITTER_SEC)
    return shownSec
  if (clockSec !== shownSec) setShownSec(clockSec)
  return clockSec
}
