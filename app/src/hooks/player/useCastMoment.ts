import type { Series } from '@lmt/core/model/series'
import type { Session } from '../../functions/cast/session'
import { useMatchAt } from '../useMatchAt'
import { useCastDelay } from '../usePlayer'
import { useServerNow } from '../useServerNow'
import { useCastFeed } from './useCastFeed'

/** The match as far as its cast has got. */
export function useCastMoment(session: Session): Series | undefined {
  const { delayMs, frozenAt } = useCastDelay(session.matchId)
  const now = useServerNow(delayMs > 0)
  return useMatchAt(
    session.matchId,
    useCastFeed(session).data?.tape,
    frozenAt ?? (delayMs > 0 ? now - delayMs : Infinity),
  )?.series
}
