import type { ReactNode } from 'react'
import { styled } from '../web/styled'
import type { TouchableProps } from './index'

export function Touchable(props: TouchableProps): ReactNode {
  const [className, style] = styled('box touchable', props.style)
  return (
    <button
      type='button'
      className={className}
      style={style}
      disabled={props.disabled}
      onClick={props.onPress}
      data-testid={props.testID}
      role={props.role}
      aria-label={props['aria-label']}
      aria-checked={props['aria-checked']}
      aria-selected={props['aria-selected']}
      aria-expanded={props['aria-expanded']}
      aria-description={props.accessibilityHint}
    >
      {props.children}
    </button>
  )
}
