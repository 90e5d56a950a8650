import type { ReactNode } from 'react'
import { styled } from '../web/styled'
import type { ScrollProps } from './index'

export function Scroll({
  style,
  contentContainerStyle,
  horizontal,
  children,
}: ScrollProps): ReactNode {
  const outer = styled(horizontal ? 'box across' : 'box down', style)
  const inner = styled('box', contentContainerStyle)
  return (
    <div
      className={outer[0]}
      style={outer[1]}
    >
      <div
        className={inner[0]}
        style={inner[1]}
      >
        {children}
      </div>
    </div>
  )
}
