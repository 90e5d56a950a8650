import type { ReactNode } from 'react'
import { nudge } from '../../../functions/cast/changes'
import { NUDGE_MS } from '../../../functions/cast/sync'
import { usePlayer } from '../../../hooks/usePlayer'
import { useStrings } from '../../../hooks/useStrings'
import { Box } from '../../ui/Box'
import { Chip } from '../../ui/Chip'
import { styles } from './styles'

/** −5 s and +5 s, on either side of the delay that they change. */
export function Nudges({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings()
  const { change } = usePlayer()
  return (
    <Box style={styles.nudges}>
      <Chip
        label={t('streams.sync.less')}
        aria-label={t('streams.sync.lessLabel')}
        onPress={() => change(nudge(-NUDGE_MS))}
      />
      {children}
      <Chip
        label={t('streams.sync.more')}
        aria-label={t('streams.sync.moreLabel')}
        onPress={() => change(nudge(NUDGE_MS))}
      />
    </Box>
  )
}
