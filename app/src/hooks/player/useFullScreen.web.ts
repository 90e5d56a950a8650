import { useEffect } from 'react'
import { resize } from '../../functions/cast/changes'
import { usePlayer } from '../usePlayer'

/** Where a browser refuses or lacks full screen, the video still fills its window. */
export function useFullScreen(isOn: boolean): void {
  const { change } = usePlayer()
  useEffect(() => {
    if (!isOn || !document.fullscreenEnabled) return
    const onChange = (): void => {
      if (!document.fullscreenElement) change(resize('expanded'))
    }
    document.addEventListener('fullscreenchange', onChange)
    document.documentElement.requestFullscreen().catch(() => {})
    return () => {
      document.removeEventListener('fullscreenchange', onChange)
      document.exitFullscreen().catch(() => {})
    }
  }, [change, isOn])
}
