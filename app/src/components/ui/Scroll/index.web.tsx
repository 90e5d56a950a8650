import type { ReactNode } from 'react'
import { Box } from '../Box'
import { createStyler } from '../web/styler'
import type { ScrollProps } from './index'

const down = createStyler('box down')
const across = createStyler('box across')

export function Scroll({
  style,
  contentContainerStyle,
  horizontal,
  children,
}: ScrollProps): ReactNode {
  return (
    <div {...(horizontal ? across : down)(style)}>
      <Box style={contentContainerStyle}>{children}</Box>
    </div>
  )
}
