import type { Series } from '@lmt/core/model/series'
import type { Session } from '../../functions/cast/session'
import { useCastTime } from '../useCastTime'
import { useMatchAt } from '../useMatchAt'
import { useCastFeed } from './useCastFeed'

/** The match as far as its cast has got. */
export const useCastMoment = (session: Session): Series | undefined =>
  useMatchAt(
    session.matchId,
    useCastFeed(session).data?.tape,
    useCastTime(session.matchId),
  )?.series
