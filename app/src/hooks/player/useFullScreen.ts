import {
  lockAsync,
  OrientationLock,
  unlockAsync,
} from 'expo-screen-orientation'
import { setStatusBarHidden } from 'expo-status-bar'
import { useEffect } from 'react'
import { BackHandler } from 'react-native'
import { resize } from '../../functions/cast/changes'
import { usePlayer } from '../usePlayer'

/** While on, turns the phone sideways and hides its status bar. Android's Back leaves it. */
export function useFullScreen(isOn: boolean): void {
  const { change } = usePlayer()
  useEffect(() => {
    if (!isOn) return
    // A tablet in split view refuses to turn, and the video then fills the window as it is.
    lockAsync(OrientationLock.LANDSCAPE).catch(() => {})
    setStatusBarHidden(true)
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      change(resize('expanded'))
      return true
    })
    return () => {
      back.remove()
      setStatusBarHidden(false)
      unlockAsync().catch(() => {})
    }
  }, [change, isOn])
}
