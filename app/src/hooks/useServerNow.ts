import { useSyncExternalStore } from 'react'
import { serverNow } from '../services/serverClock'

const SECOND_MS = 1000
const listeners = new Set<() => void>()
let timer: ReturnType<typeof setInterval> | undefined

/** One timer for every clock on the screen, so that they tick together in one render. */
function subscribe(listener: () => void): () => void {
  listeners.add(listener)
  timer ??= setInterval(
    () => listeners.forEach((tick) => tick()),
    SECOND_MS / 4,
  )
  return () => {
    listeners.delete(listener)
    if (listeners.size > 0) return
    clearInterval(timer)
    timer = undefined
  }
}

const stayStill = () => (): void => {}
const wholeSecond = (): number =>
  Math.floor(serverNow() / SECOND_MS) * SECOND_MS

/** The server's time in ms, to the second. While `ticking`, it renders again each second. */
export const useServerNow = (ticking = true): number =>
  useSyncExternalStore(ticking ? subscribe : stayStill, wholeSecond)
