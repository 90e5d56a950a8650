import { useEffect } from 'react'
import { AppState } from 'react-native'
import { suspend, wake } from '../../functions/cast/changes'
import { isOver, type Session } from '../../functions/cast/session'
import { usePlayer } from '../usePlayer'
import { usePollInterval } from '../usePollInterval'
import { useCastFeed } from './useCastFeed'

/** Out of sight, video stops. Audio goes on, and polling with it, driven by the pulse `now`. */
export function useBackground(session: Session, now: number): void {
  const { change } = usePlayer()
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      change(state === 'background' ? suspend : wake),
    )
    return () => subscription.remove()
  }, [change])

  const { refetch } = useCastFeed(session)
  const tick = Math.floor(now / usePollInterval('match'))
  const isHeard =
    session.mode === 'listen' && !session.pausedAt && !isOver(session)
  useEffect(() => {
    if (isHeard && AppState.currentState === 'background')
      void refetch({ cancelRefetch: false })
  }, [refetch, isHeard, tick])
}
