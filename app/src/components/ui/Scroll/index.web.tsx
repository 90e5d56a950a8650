import type { ReactNode } from 'react'
import { createStyler } from '../web/styler'
import type { ScrollProps } from './index'

const down = createStyler('box down')
const across = createStyler('box across')
const content = createStyler('box')

export function Scroll({
  style,
  contentContainerStyle,
  horizontal,
  children,
}: ScrollProps): ReactNode {
  return (
    <div {...(horizontal ? across : down)(style)}>
      <div {...content(contentContainerStyle)}>{children}</div>
    </div>
  )
}
