import type { ReactNode } from 'react'
import { createStyler } from '../web/styler'
import type { BoxProps } from './index'

const layered = createStyler('box')
const collapsed = createStyler('box collapsed')

export function Box(props: BoxProps): ReactNode {
  const styled = props.collapsable ? collapsed : layered
  const { className, style } = styled(props.style)
  return (
    <div
      className={className}
      style={style}
      data-testid={props.testID}
      role={props.role}
      aria-label={props['aria-label']}
      aria-hidden={props['aria-hidden']}
      aria-live={props['aria-live']}
    >
      {props.children}
    </div>
  )
}
