import type { GameEvent } from '@lmt/core/model/game'
import clamp from 'lodash/clamp'
import type { ReactNode } from 'react'
import useLatestCallback from 'use-latest-callback'
import { shareOfClock, type Track } from '../../../functions/track'
import { useAccent } from '../../../hooks/useAccent'
import { useSize } from '../../../hooks/useSize'
import { useStrings } from '../../../hooks/useStrings'
import { theme, TOUCH } from '../../../themes'
import { Adjustable } from '../../ui/Adjustable'
import { Circle, Path, Svg } from '../../ui/Vector'
import { Scrub } from '../Scrub'
import { Marks } from './Marks'
import { styles, THUMB } from './styles'

const MIDDLE = TOUCH / 2
const STEP = 0.02

interface Props {
  track: Track
  share: number
  valueText: string
  /** Only those up to the moment on show: a mark further on would give the game away. */
  events: GameEvent[]
  onSeek(share: number): void
  onDrag(share: number): void
  onRelease(): void
}

export function Slider({
  track,
  share,
  valueText,
  events,
  onSeek,
  onDrag,
  onRelease,
}: Props): ReactNode {
  const t = useStrings()
  const accent = useAccent()
  const [{ width }, ruler] = useSize()
  const length = Math.max(width - THUMB, 1)
  const x = (at: number): number => Math.round(THUMB / 2 + at * length)
  const seekTo = useLatestCallback((touchX: number) =>
    onDrag(clamp((touchX - THUMB / 2) / length, 0, 1)),
  )

  const line = (to: number): string => `M${x(0)} ${MIDDLE}H${x(to)}`
  return (
    <Adjustable
      label={t('match.timeline.label')}
      percent={Math.round(share * 100)}
      valueText={valueText}
      onStep={(steps) => onSeek(clamp(share + steps * STEP, 0, 1))}
      style={styles.slider}
    >
      {ruler}
      <Svg
        width='100%'
        height={TOUCH}
        strokeLinecap='round'
      >
        <Path
          d={line(1)}
          stroke={theme.line}
          strokeWidth={4}
        />
        <Path
          d={line(share)}
          stroke={accent}
          strokeWidth={4}
        />
        {track.draftShare > 0 && track.draftShare < 1 && (
          <Path
            d={`M${x(track.draftShare)} ${MIDDLE - 2}v4`}
            stroke={theme.background}
            strokeWidth={2}
          />
        )}
        <Marks
          events={events}
          xOfClock={(clockSec) => x(shareOfClock(track, clockSec))}
        />
        <Circle
          cx={x(share)}
          cy={MIDDLE}
          r={THUMB / 2}
          fill={theme.text}
        />
      </Svg>
      <Scrub
        onMove={seekTo}
        onRelease={onRelease}
      />
    </Adjustable>
  )
}
