import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

export interface AdjustableProps extends Pick<ViewProps, 'style' | 'children'> {
  label: string
  percent: number
  valueText: string
  /** Up by a step, or down by one. Infinity is all the way. */
  onStep(steps: number): void
}

/** Makes what it holds a slider, for those who cannot drag it. */
export function Adjustable({
  label,
  percent,
  valueText,
  onStep,
  ...props
}: AdjustableProps): ReactNode {
  return (
    <View
      accessible
      role='slider'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...props}
    />
  )
}
