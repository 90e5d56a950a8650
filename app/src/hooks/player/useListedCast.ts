import type { Cast } from '@lmt/core/model/cast'
import type { Session } from '../../functions/cast/session'
import { useCastFeed } from './useCastFeed'

/** The session's cast as the last poll had it: null once it is not listed, undefined before any poll. */
export function useListedCast(session: Session): Cast | null | undefined {
  const casts = useCastFeed(session).data?.casts.value
  return (
    casts &&
    (casts.find(({ channel }) => channel === session.cast.channel) ?? null)
  )
}
