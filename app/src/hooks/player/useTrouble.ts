import { useEffect, useState } from 'react'
import {
  troubleOf,
  type Session,
  type Trouble,
} from '../../functions/cast/session'
import { useOffline } from '../useOffline'

/** Every start and change of quality buffers for a moment, which is not worth a flicker. */
const QUIET_MS = 500

export function useTrouble(session: Session): Trouble | null {
  const trouble = troubleOf(session, useOffline())
  const [lastingSince, setLastingSince] = useState<number | null>(null)
  const since = trouble === 'buffering' ? session.playbackSince : null
  useEffect(() => {
    const timer = setTimeout(() => setLastingSince(since), QUIET_MS)
    return () => clearTimeout(timer)
  }, [since])
  return since !== null && since !== lastingSince ? null : trouble
}
