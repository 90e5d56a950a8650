import { useEventListener } from 'expo'
import type { VideoPlayer } from 'expo-video'
import {
  end,
  fail,
  pause,
  ready,
  resume,
  stall,
} from '../../functions/cast/changes'
import type { Session } from '../../functions/cast/session'
import { usePlayer } from '../usePlayer'

/** Tells the session what the player does, which the lock screen or a headset can also cause. */
export function usePlayerEvents(session: Session, player: VideoPlayer): void {
  const { change } = usePlayer()
  const isLoaded = session.offer !== null

  useEventListener(player, 'statusChange', ({ status }) => {
    if (!isLoaded) return
    if (status === 'readyToPlay') change(ready)
    if (status === 'loading') change(stall)
    if (status === 'error') change(fail)
  })

  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    // Phones also say that they stopped playing when they only buffer.
    if (session.playback !== 'playing' || player.status !== 'readyToPlay')
      return
    change(isPlaying ? resume : pause)
  })

  // Android also "ends" when its source is taken away.
  useEventListener(player, 'playToEnd', () => {
    if (session.playback === 'playing' || session.playback === 'buffering')
      change(end('ended'))
  })
}
