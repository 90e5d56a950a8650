import { formatClock } from '@lmt/core/game/clock'
import { KDA_KINDS, type KdaMark } from '@lmt/core/model/game'
import type { ReactNode } from 'react'
import { minuteTicks } from '../../../functions/chart'
import { useStrings } from '../../../hooks/useStrings'
import { PADDING, theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Named } from '../../ui/Caption'
import { Card } from '../../ui/Card'
import { Text } from '../../ui/Text'
import { Path, Svg } from '../../ui/Vector'
import { STAT_COLORS } from '../Scoreboard/cells'
import { LANE_LABEL, styles } from './styles'

const LANE_HEIGHT = 20
const DOT = 8

interface Props {
  marks: KdaMark[]
  clockSec: number
  width: number
}

export function KdaTimeline({ marks, clockSec, width }: Props): ReactNode {
  const t = useStrings()
  const length = width - 2 * PADDING - LANE_LABEL
  const x = (atSec: number): number =>
    DOT / 2 + (atSec / Math.max(clockSec, 1)) * (length - DOT)
  return (
    <Card>
      <Text
        bold
        role='heading'
      >
        {t('match.player.kda')}
      </Text>
      {KDA_KINDS.map((kind) => {
        const stat = `${kind}s` as const
        const times = marks
          .filter((mark) => mark.kind === kind)
          .map(({ atSec }) => atSec)
        return (
          <Named
            key={kind}
            name={`${t(`match.stat.${stat}`)}: ${times.map(formatClock).join(', ') || '–'}`}
            style={styles.lane}
          >
            <Text
              bold
              dense
              color={STAT_COLORS[stat]}
              style={styles.laneLabel}
            >
              {t(`match.statShort.${stat}`)}
            </Text>
            <Svg
              width={length}
              height={LANE_HEIGHT}
            >
              <Path
                d={`M0 ${LANE_HEIGHT / 2}H${length}`}
                stroke={theme.line}
              />
              <Path
                d={times
                  .map((atSec) => `M${x(atSec)} ${LANE_HEIGHT / 2}h0`)
                  .join('')}
                stroke={STAT_COLORS[stat]}
                strokeWidth={DOT}
                strokeLinecap='round'
              />
            </Svg>
          </Named>
        )
      })}
      <Box
        aria-hidden
        style={styles.axis}
      >
        {minuteTicks(clockSec).map((minute) => (
          <Text
            key={minute}
            dense
            variant='caption'
            style={[styles.minute, { left: x(minute * 60) - 20 }]}
          >
            {minute}′
          </Text>
        ))}
      </Box>
    </Card>
  )
}
