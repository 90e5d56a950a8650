import type { ReactNode } from 'react'
import { createStyler } from '../web/styler'
import type { GlideProps } from './index'

const styled = createStyler('box glide')

export function Glide({
  x,
  y,
  ms,
  easing,
  style,
  children,
}: GlideProps): ReactNode {
  const { className, style: inline } = styled(style)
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
