import type { ReactNode } from 'react'
import { createStyler } from '../web/styler'
import type { AdjustableProps } from './index'

const styled = createStyler('box')

const STEPS_OF_KEY: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: Infinity,
  Home: -Infinity,
}

export function Adjustable(props: AdjustableProps): ReactNode {
  const { className, style } = styled(props.style)
  return (
    <div
      className={className}
      style={style}
      tabIndex={0}
      role='slider'
      aria-label={props.label}
      aria-valuenow={props.percent}
      aria-valuetext={props.valueText}
      onKeyDown={(event) => {
        const steps = STEPS_OF_KEY[event.key]
        // With a modifier, an arrow is the browser's way back.
        if (!steps || event.altKey || event.metaKey) return
        event.preventDefault()
        props.onStep(steps)
      }}
    >
      {props.children}
    </div>
  )
}
