import { useEffect, useEffectEvent } from 'react'
import { end, reload, retry } from '../../functions/cast/changes'
import { isRetryDue } from '../../functions/cast/recovery'
import type { Session } from '../../functions/cast/session'
import { useOffline } from '../useOffline'
import { usePlayer } from '../usePlayer'
import { useListedCast } from './useListedCast'

/** Loads a failed or stalled cast again, ends one that went offline, and brings it back if it returns. */
export function useRecovery(session: Session, now: number): void {
  const { change } = usePlayer()
  const offline = useOffline()
  const isDue = !offline && isRetryDue(session, now)
  useEffect(() => {
    if (isDue) change(retry)
  }, [change, isDue])

  const isGone = useListedCast(session) === null
  const followListing = useEffectEvent(() => {
    if (isGone) change(end('ended'))
    else if (session.playback === 'ended') change(reload)
  })
  useEffect(() => followListing(), [isGone])
}
