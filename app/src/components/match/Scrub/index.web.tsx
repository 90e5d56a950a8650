import { memo, type PointerEvent, type ReactNode } from 'react'
import { flushSync } from 'react-dom'
import type { ScrubProps } from './index'

const COVER = { position: 'absolute', inset: 0, userSelect: 'none' } as const

export const Scrub = memo(function Scrub({
  isInList = false,
  onMove,
  onRelease,
}: ScrubProps): ReactNode {
  // A move arrives just before a frame, and React would leave it for the one after.
  const follow = ({ nativeEvent }: PointerEvent): void =>
    flushSync(() => onMove(nativeEvent.offsetX))
  return (
    <div
      style={{ ...COVER, touchAction: isInList ? 'pan-y' : 'none' }}
      onPointerDown={(event) => {
        if (event.button !== 0) return
        // Spares a second, mouse event for every move.
        event.preventDefault()
        event.currentTarget.setPointerCapture(event.pointerId)
        follow(event)
      }}
      onPointerMove={(event) => {
        if (event.currentTarget.hasPointerCapture(event.pointerId))
          follow(event)
      }}
      onLostPointerCapture={onRelease}
    />
  )
})
