import type { ReactNode } from 'react'
import { createStyler } from '../web/styler'
import type { TouchableProps } from './index'

const styled = createStyler('box touchable')

export function Touchable(props: TouchableProps): ReactNode {
  const { className, style } = styled(props.style)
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
