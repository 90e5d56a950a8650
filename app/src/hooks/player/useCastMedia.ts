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

  const replace = useEffectEvent(() => {
    const metadata = { title: media.title, artist: media.artist }
    return player.replaceAsync(uri && { uri, contentType: 'hls', metadata })
  })
  const followPause = useEffectEvent(() =>
    uri && !isPaused ? player.play() : player.pause(),
  )

  useEffect(() => {
    let isCurrent = true
    replace().then(
      () => isCurrent && followPause(),
      () => isCurrent && change(fail),
    )
    return () => {
      isCurrent = false
    }
  }, [change, uri])

  useEffect(() => followPause(), [isPaused])
}
