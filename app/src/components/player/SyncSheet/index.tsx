import type { ReactNode } from 'react'
import {
  holdStats,
  showSheet,
  stopSyncing,
  type Change,
} from '../../../functions/cast/changes'
import type { Session } from '../../../functions/cast/session'
import { useCastMoment } from '../../../hooks/player/useCastMoment'
import { useCastText } from '../../../hooks/player/useCastText'
import { useAccent } from '../../../hooks/useAccent'
import { useCastDelay, usePlayer } from '../../../hooks/usePlayer'
import { useStrings } from '../../../hooks/useStrings'
import { Box } from '../../ui/Box'
import { Chip } from '../../ui/Chip'
import { Text } from '../../ui/Text'
import { Sheet } from '../Sheet'
import { Nudges } from '../SyncControls/Nudges'
import { ClockField } from './ClockField'
import { ClockPicks } from './ClockPicks'
import { styles } from './styles'
import { useClockSync } from './useClockSync'

export function SyncSheet({ session }: { session: Session }): ReactNode {
  const t = useStrings()
  const text = useCastText()
  const accent = useAccent()
  const { change } = usePlayer()
  const { delayMs, frozenAt } = useCastDelay(session.matchId)
  const game = useCastMoment(session)?.games.at(-1)
  const { syncTo, remark } = useClockSync(session)
  const close = (): void => change(showSheet(null))
  const finishWith = (action: Change): void => {
    change(action)
    close()
  }
  return (
    <Sheet title={t('streams.sync.title')}>
      <ClockField
        remark={remark}
        onSubmit={(clockSec) => syncTo(clockSec) && close()}
      />
      {game && (
        <ClockPicks
          game={game}
          clock={{ lagMs: delayMs, frozenAt }}
          onPick={syncTo}
        />
      )}
      <Chip
        icon='pause'
        label={t('streams.sync.hold')}
        onPress={() => finishWith(holdStats)}
      />
      <Box style={styles.outcome}>
        <Nudges>
          <Text
            bold
            color={accent}
            style={styles.delay}
          >
            {delayMs > 0
              ? t('streams.sync.statsBehind', { span: text.span(delayMs) })
              : t('streams.sync.live')}
          </Text>
        </Nudges>
        <Chip
          label={t('streams.sync.stop')}
          disabled={delayMs === 0}
          onPress={() => finishWith(stopSyncing)}
        />
      </Box>
    </Sheet>
  )
}
