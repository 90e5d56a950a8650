import type { ReactNode } from 'react'
import type { Beat } from '../../../hooks/useMoment'
import { HeroIcon } from '../../items/HeroIcon'
import { Box } from '../../ui/Box'
import { Countdown } from '../Countdown'
import { PORTRAIT, styles } from './styles'

interface Props {
  heroId: number
  /** 0 while alive. */
  respawnSec: number
  beat: Beat | null
  hasUltimate: boolean
}

export function Portrait({
  heroId,
  respawnSec,
  beat,
  hasUltimate,
}: Props): ReactNode {
  return (
    <Box style={styles.portrait}>
      <HeroIcon
        heroId={heroId}
        size={PORTRAIT}
        dimmed={respawnSec > 0}
      />
      {respawnSec > 0 && (
        <Countdown
          seconds={respawnSec}
          beat={beat}
          style={styles.respawn}
        />
      )}
      {hasUltimate && <Box style={styles.ultimate} />}
    </Box>
  )
}
