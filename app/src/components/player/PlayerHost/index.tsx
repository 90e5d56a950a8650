import { useEffect, type ReactNode } from 'react'
import { usePlayer } from '../../../hooks/usePlayer'
import { videoRoom } from '../../../services/videoRoom'
import { QualitySheet } from '../QualitySheet'
import { SyncSheet } from '../SyncSheet'
import { FloatingVideo } from './FloatingVideo'

/** Lies over the navigator, so that a cast outlives every screen. */
export function PlayerHost(): ReactNode {
  const { session } = usePlayer()
  const isWatching = session?.mode === 'watch'
  // The next video appears in its own room, instead of gliding over from this one's.
  useEffect(() => {
    if (!isWatching) videoRoom.set(null)
  }, [isWatching])
  if (!session) return null
  return (
    <>
      <FloatingVideo
        key={`${session.matchId}/${session.cast.channel}`}
        session={session}
      />
      {session.sheet === 'quality' && <QualitySheet session={session} />}
      {session.sheet === 'sync' && <SyncSheet session={session} />}
    </>
  )
}
