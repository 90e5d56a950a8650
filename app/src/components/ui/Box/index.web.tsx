import type { ReactNode } from 'react'
import { createStyler } from '../web/styler'
import type { BoxProps } from './index'

const styled = createStyler('box')

export function Box(props: BoxProps): ReactNode {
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
