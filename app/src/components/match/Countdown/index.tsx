import type { ComponentProps, ReactNode } from 'react'
import { useDriftSec, type Beat } from '../../../hooks/useMoment'
import { Text } from '../../ui/Text'

interface Props extends ComponentProps<typeof Text> {
  seconds: number
  beat: Beat | null
  format?(seconds: number): string
}

/** A timer from the feed that keeps counting down between polls. */
export function Countdown({
  seconds,
  beat,
  format = String,
  ...props
}: Props): ReactNode {
  // Only the feed can say that it has run out.
  const leftSec = Math.max(seconds - useDriftSec(beat), 1)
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
