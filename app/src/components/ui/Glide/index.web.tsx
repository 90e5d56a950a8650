import type { ReactNode } from 'react'
import { createStyler } from '../web/styler'
import type { GlideProps } from './index'

const gliding = createStyler('box glide')
/** A jump is cheaper to style with no transition at all. */
const jumping = createStyler('box')

// React would search the screen twice for a handler of each: a tenth of a poll, with ten heroes gliding.
for (const type of ['transitionrun', 'transitionstart'])
  addEventListener(type, (event) => event.stopPropagation(), true)

export function Glide({
  x,
  y,
  ms,
  easing,
  style,
  children,
}: GlideProps): ReactNode {
  const { className, style: inline } = (ms > 0 ? gliding : jumping)(style)
  return (
    <div
      className={className}
      style={{
        ...inline,
        transform: `translate(${x}px, ${y}px)`,
        ...(ms > 0 && {
          transitionDuration: `${ms}ms`,
          transitionTimingFunction: easing,
        }),
      }}
    >
      {children}
    </div>
  )
}
