import { castUrls } from '@lmt/core/views/stream'
import type { VideoPlayer, VideoView } from 'expo-video'
import { useEffect, type RefObject } from 'react'
import { recap } from '../../functions/cast/changes'
import { wantsMedia, type Session } from '../../functions/cast/session'
import { backendUrl } from '../../services/backendUrl'
import { usePlayer } from '../usePlayer'
import { useStrings } from '../useStrings'
import { useBackground } from './useBackground'
import { useCastFeed } from './useCastFeed'
import { useCastMedia } from './useCastMedia'
import { useCastOffer } from './useCastOffer'
import { usePlayerEvents } from './usePlayerEvents'
import { usePulse } from './usePulse'
import { useRecovery } from './useRecovery'

function uriOf(session: Session, maxHeight: number): string | null {
  if (!session.offer || !wantsMedia(session)) return null
  const { audioUrl, videoUrl } = castUrls(session.cast.channel)
  return backendUrl(
    session.mode === 'listen' ? audioUrl : `${videoUrl}?maxHeight=${maxHeight}`,
  )
}

/** Makes the player do what the session says, and keeps the session true to the player. */
export function usePlayback(
  session: Session,
  player: VideoPlayer,
  view: RefObject<VideoView | null>,
): void {
  const t = useStrings()
  const { maxHeight, change } = usePlayer()
  const series = useCastFeed(session).data?.tape.head.series
  const now = usePulse(player)

  useCastOffer(session)
  usePlayerEvents(session, player)
  useRecovery(session, now)
  useBackground(session, now)
  useCastMedia({
    player,
    view,
    uri: uriOf(session, maxHeight),
    isAudio: session.mode === 'listen',
    isPaused: session.pausedAt !== null,
    // No score: a lock screen can't be held back with the cast.
    title: t('common.versus', {
      a: series?.teamA?.name ?? t('common.tbd'),
      b: series?.teamB?.name ?? t('common.tbd'),
    }),
    artist: session.cast.channel,
  })
  useEffect(() => change(recap), [change, maxHeight])
}
