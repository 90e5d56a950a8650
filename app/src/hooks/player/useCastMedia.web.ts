// expo-video's web player leaves its promises unhandled and knows no HLS, so this drives its element.
import { useEffect } from 'react'
import { fail, pause } from '../../functions/cast/changes'
import { usePlayer } from '../usePlayer'
import type { CastMedia } from './castMedia'

/**
 * Firefox has no HLS, and Chromium's skips to the live edge after a pause, out of step with the
 * stats. So hls.js plays wherever it can, which leaves only iPhones to their own.
 */
const usesLibrary = 'MediaSource' in window
const loadLibrary = (): Promise<typeof import('hls.js')> => import('hls.js')

async function attachLibrary(
  video: HTMLVideoElement,
  uri: string,
  signal: AbortSignal,
  onFailure: () => void,
): Promise<void> {
  const { default: Hls } = await loadLibrary()
  if (signal.aborted) return
  const hls = new Hls({ backBufferLength: 30 })
  signal.addEventListener('abort', () => hls.destroy())
  hls.on(Hls.Events.ERROR, (_event, { fatal }) => fatal && onFailure())
  hls.loadSource(uri)
  hls.attachMedia(video)
}

export function useCastMedia(media: CastMedia): void {
  const { change } = usePlayer()
  const { view, uri, isPaused, title, artist } = media

  // Downloaded with the first cast, while the backend resolves it.
  useEffect(() => {
    if (usesLibrary) loadLibrary().catch(() => {})
  }, [])

  useEffect(() => {
    const video: HTMLVideoElement | undefined = view.current?.nativeRef.current
    if (!video || !uri) return
    const loading = new AbortController()
    const onFailure = (): void => change(fail)
    if (usesLibrary)
      attachLibrary(video, uri, loading.signal, onFailure).catch(onFailure)
    else video.setAttribute('src', uri)
    return () => {
      loading.abort()
      video.removeAttribute('src')
      video.load()
    }
  }, [change, view, uri])

  useEffect(() => {
    const video: HTMLVideoElement | undefined = view.current?.nativeRef.current
    if (!video || !uri) return
    if (isPaused) return video.pause()
    // A browser that wants a tap of its own gets one: the cast shows as paused.
    const play = (): void =>
      void video.play().catch(({ name }: DOMException) => {
        if (name === 'NotAllowedError') change(pause)
      })
    play()
    video.addEventListener('loadstart', play)
    return () => video.removeEventListener('loadstart', play)
  }, [change, view, uri, isPaused])

  useEffect(() => {
    if (navigator.mediaSession)
      navigator.mediaSession.metadata = new MediaMetadata({ title, artist })
  }, [title, artist])
}
