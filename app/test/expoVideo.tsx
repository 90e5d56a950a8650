// expo-video ships no mock. A test plays the native side's part with `player.emit(...)`.
import { useState } from 'react'
import { View } from 'react-native'

type Listener = (payload: unknown) => void

class FakePlayer {
  playing = false
  status = 'idle'
  currentTime = 0
  private listeners = new Map<string, Set<Listener>>()

  play = jest.fn(() => this.setPlaying(true))
  pause = jest.fn(() => this.setPlaying(false))
  replaceAsync = jest.fn(async () => {})
  release = jest.fn()

  addListener(event: string, listener: Listener) {
    const listeners = this.listeners.get(event) ?? new Set()
    this.listeners.set(event, listeners.add(listener))
    return { remove: () => listeners.delete(listener) }
  }

  emit(event: string, payload?: unknown) {
    this.listeners.get(event)?.forEach((listener) => listener(payload))
  }

  private setPlaying(isPlaying: boolean) {
    if (this.playing === isPlaying) return
    this.playing = isPlaying
    this.emit('playingChange', { isPlaying })
  }
}

export const createVideoPlayer = jest.fn(() => new FakePlayer())

export function useVideoPlayer(
  _source: unknown,
  setUp?: (player: FakePlayer) => void,
) {
  const [player] = useState(() => {
    const created = createVideoPlayer()
    setUp?.(created)
    return created
  })
  return player
}

export const VideoView = View
