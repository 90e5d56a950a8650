import type { ComponentProps, ReactNode } from 'react'
import { useDriftSec } from '../../../hooks/useMoment'
import { Text } from '../../ui/Text'

interface Props extends ComponentProps<typeof Text> {
  seconds: number
  /** From `runningSince`. */
  since: number | null
  format?(seconds: number): string
}

/** A timer from the feed that keeps counting down between polls. */
export function Countdown({
  seconds,
  since,
  format = String,
  ...props
}: Props): ReactNode {
  const leftSec = Math.max(seconds - useDriftSec(since), 0)
  return (
    <Text
      bold
      dense
      {...props}
    >
      {format(leftSec)}
    </Text>
  )
}
