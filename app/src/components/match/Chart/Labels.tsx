import { memo, type ReactNode } from 'react'
import { minuteTicks, type Gap } from '../../../functions/chart'
import { useFormat } from '../../../hooks/useFormat'
import { useStrings } from '../../../hooks/useStrings'
import type { TeamNames } from '../../../hooks/useTeamNames'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Text } from '../../ui/Text'
import type { Plot } from './plot'
import { styles } from './styles'

const HALF_LINE = 7
const GAP_LABEL_FROM = 56

interface Props {
  plot: Plot
  gaps: Gap[]
  teams: TeamNames | undefined
}

export const Labels = memo(function Labels({
  plot,
  gaps,
  teams,
}: Props): ReactNode {
  const t = useStrings()
  const format = useFormat()
  const { limit, x, y } = plot
  const thousands =
    limit % 1000 === 0 ? `${limit / 1000}k` : format.compact(limit)
  const levels = teams ? [1, 0, -1] : [1, 0]
  const signOf = (level: number): string =>
    !teams ? '' : level > 0 ? '+' : '−'
  return (
    <Box style={styles.labels}>
      {levels.map((level) => (
        <Text
          key={level}
          dense
          variant='caption'
          style={[styles.label, { top: y(level * limit) - HALF_LINE }]}
        >
          {level === 0 ? '0' : signOf(level) + thousands}
        </Text>
      ))}
      {minuteTicks(plot.spanSec).map((minute) => (
        <Text
          key={minute}
          dense
          variant='caption'
          style={[
            styles.label,
            styles.minute,
            { left: x(minute * 60) - 20, top: plot.bottom + HALF_LINE },
          ]}
        >
          {minute}′
        </Text>
      ))}
      {teams && (
        <>
          <Text
            bold
            dense
            variant='caption'
            color={theme.radiant}
            style={[styles.label, { left: plot.left + 4, top: plot.top + 3 }]}
          >
            {teams.radiant.short}
          </Text>
          <Text
            bold
            dense
            variant='caption'
            color={theme.dire}
            style={[
              styles.label,
              { left: plot.left + 4, top: plot.bottom - 2 * HALF_LINE - 3 },
            ]}
          >
            {teams.dire.short}
          </Text>
        </>
      )}
      {gaps.map(({ fromSec, toSec }) => {
        const width = x(toSec) - x(fromSec)
        return (
          width >= GAP_LABEL_FROM && (
            <Text
              key={fromSec}
              dense
              variant='caption'
              style={[
                styles.label,
                styles.centred,
                {
                  left: x(fromSec),
                  width,
                  top: (plot.top + plot.bottom) / 2 - 3 * HALF_LINE,
                },
              ]}
            >
              {t('match.graphs.noData')}
            </Text>
          )
        )
      })}
    </Box>
  )
})
