import type { ReactNode } from 'react'
import { styled } from '../web/styled'
import type { GlideProps } from './index'

export function Glide({
  x,
  y,
  ms,
  easing,
  style,
  children,
}: GlideProps): ReactNode {
  const [className, inline] = styled('box glide', style)
  return (
    <div
      className={className}
      style={{
        ...inline,
        transform: `translate(${x}px, ${y}px)`,
        transitionDuration: `${ms}ms`,
        transitionTimingFunction: easing,
      }}
    >
      {children}
    </div>
  )
}
