import type { UseQueryResult } from '@tanstack/react-query'
import { isOver, type Session } from '../../functions/cast/session'
import type { MatchFeed } from '../../services/feeds'
import { useMatchFeed } from '../useMatchFeed'

/** The match of the cast that is on. It is polled for the cast's sake until that is over. */
export const useCastFeed = (session: Session): UseQueryResult<MatchFeed> =>
  useMatchFeed(session.matchId, { active: !isOver(session), forCasts: true })
