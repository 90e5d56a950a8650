import type { ReactNode } from 'react'
import { styled } from '../web/styled'
import type { TextProps } from './index'
import { lookOf } from './look'

const KINDS = ['text', 'text line']

export function Text(props: TextProps): ReactNode {
  const { role, numberOfLines: lines = 0 } = props
  const [className, style] = styled(KINDS[lines] ?? 'text lines', [
    lookOf(props.variant, props.color, props.bold),
    props.style,
  ])
  const Tag = role === 'heading' ? 'h1' : 'span'
  return (
    <Tag
      className={className}
      style={lines > 1 ? { ...style, WebkitLineClamp: lines } : style}
      // Text that may be cut short is a name or a title, in any script.
      dir={lines > 0 ? 'auto' : undefined}
      role={role}
      aria-label={props['aria-label']}
      aria-hidden={props['aria-hidden']}
      aria-live={props['aria-live']}
    >
      {props.children}
    </Tag>
  )
}
