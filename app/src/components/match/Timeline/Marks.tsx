import type { GameEvent } from '@lmt/core/model/game'
import groupBy from 'lodash/groupBy'
import { memo, useMemo, type ReactNode } from 'react'
import { theme, TOUCH } from '../../../themes'
import { Path } from '../../ui/Vector'

const ABOVE = TOUCH / 2 - 11
const BELOW = TOUCH / 2 + 6
const KINDS = Object.entries({
  teamfight: { top: ABOVE, color: theme.gold },
  roshan: { top: ABOVE, color: theme.text },
  radiant: { top: BELOW, color: theme.radiant },
  dire: { top: BELOW, color: theme.dire },
})

interface Props {
  events: GameEvent[]
  xOfClock(clockSec: number): number
}

/** Fights and Roshan are marked above the line, and fallen buildings below it. */
export const Marks = memo(function Marks({
  events,
  xOfClock,
}: Props): ReactNode {
  const byKind = useMemo(
    () =>
      groupBy(events, ({ type, side }) => (type === 'building' ? side : type)),
    [events],
  )
  return KINDS.map(([kind, { top, color }]) => (
    <Path
      key={kind}
      d={(byKind[kind] ?? [])
        .map(({ atSec }) => `M${xOfClock(atSec)} ${top}v5`)
        .join('')}
      stroke={color}
      strokeWidth={2}
    />
  ))
})
