import type { ReactNode } from 'react'
import { styled } from '../web/styled'
import type { BoxProps } from './index'

export function Box(props: BoxProps): ReactNode {
  const [className, style] = styled('box', props.style)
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
