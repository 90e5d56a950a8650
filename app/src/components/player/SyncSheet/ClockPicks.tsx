import { formatClock } from '@lmt/core/game/clock'
import type { GameHeader } from '@lmt/core/model/series'
import type { ReactNode } from 'react'
import type { MomentClock } from '../../../hooks/useMoment'
import { useStrings } from '../../../hooks/useStrings'
import { useTickingClock } from '../../../hooks/useTickingClock'
import { Box } from '../../ui/Box'
import { Chip } from '../../ui/Chip'
import { Text } from '../../ui/Text'
import { styles } from './styles'

/** From the clock on show, so that one pick leads to the next and none gives the future away. */
const STEPS_BACK_SEC = [300, 120, 30, 10]

interface Props {
  game: GameHeader
  clock: MomentClock
  onPick(clockSec: number): void
}

/** Running clocks, for the fan to tap the one that is nearest to the cast's. */
export function ClockPicks({ game, clock, onPick }: Props): ReactNode {
  const t = useStrings()
  const shownSec = useTickingClock(game, clock)
  const steps = STEPS_BACK_SEC.filter((step) => step < shownSec)
  if (steps.length === 0) return null
  return (
    <>
      <Text
        bold
        style={styles.label}
      >
        {t('streams.sync.pick')}
      </Text>
      <Box
        role='group'
        aria-label={t('streams.sync.pick')}
        style={styles.row}
      >
        {steps.map((step) => (
          <Chip
            key={step}
            label={formatClock(shownSec - step)}
            style={styles.pick}
            onPress={() => onPick(shownSec - step)}
          />
        ))}
      </Box>
    </>
  )
}
