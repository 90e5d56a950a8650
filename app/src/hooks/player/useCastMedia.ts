import type { VideoPlayer } from 'expo-video'
import { useEffect, useEffectEvent } from 'react'
import { fail } from '../../functions/cast/changes'
import { usePlayer } from '../usePlayer'
import type { CastMedia } from './castMedia'

function allowBackground(player: VideoPlayer, isAllowed: boolean): void {
  player.staysActiveInBackground = isAllowed
  player.showNowPlayingNotification = isAllowed
  player.keepScreenOnWhilePlaying = !isAllowed
}

export function useCastMedia(media: CastMedia): void {
  const { change } = usePlayer()
  const { player, uri, isAudio, isPaused } = media

  useEffect(() => allowBackground(player, isAudio), [player, isAudio])

  const load = useEffectEvent(async () => {
    const metadata = { title: media.title, artist: media.artist }
    await player.replaceAsync(uri && { uri, contentType: 'hls', metadata })
  })
  useEffect(() => {
    load().catch(() => change(fail))
  }, [change, uri])

  // A player that is told to play while it loads starts as soon as it can.
  useEffect(() => {
    if (uri && !isPaused) player.play()
    else player.pause()
  }, [player, uri, isPaused])
}
