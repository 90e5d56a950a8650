import type { VideoPlayer } from 'expo-video'
import { useEffect, useState } from 'react'
import { serverNow } from '../../services/serverClock'

export const PULSE_SEC = 1

/**
 * The server's time, rendered anew every second, in the background too. Android stops timers
 * there, but not the player's own clock; and that clock stands still on iOS unless it plays.
 */
export function usePulse(player: VideoPlayer): number {
  const [now, setNow] = useState(serverNow)
  useEffect(() => {
    const beat = (): void => setNow(serverNow())
    const timer = setInterval(beat, PULSE_SEC * 1000)
    const subscription = player.addListener('timeUpdate', beat)
    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  }, [player])
  return now
}
