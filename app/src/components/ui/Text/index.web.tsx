import memoize from 'lodash/memoize'
import type { ReactNode } from 'react'
import { createStyler } from '../web/styler'
import type { TextProps } from './index'
import { lookOf } from './look'

const KINDS = ['text', 'text line']

const stylerOf = memoize(
  ({ variant, color, bold, numberOfLines: lines = 0 }: TextProps) =>
    createStyler(KINDS[lines] ?? 'text lines', {
      ...lookOf(variant, color, bold),
      ...(lines > 1 && { WebkitLineClamp: lines }),
    }),
  (props) =>
    `${props.variant} ${props.color} ${props.bold} ${props.numberOfLines}`,
)

export function Text(props: TextProps): ReactNode {
  const { className, style } = stylerOf(props)(props.style)
  const { role, numberOfLines } = props
  const Tag = role === 'heading' ? 'h1' : 'span'
  return (
    <Tag
      className={className}
      style={style}
      // Text that may be cut short is a name or a title, in any script.
      dir={numberOfLines ? 'auto' : undefined}
      role={role}
      aria-label={props['aria-label']}
      aria-hidden={props['aria-hidden']}
      aria-live={props['aria-live']}
    >
      {props.children}
    </Tag>
  )
}
