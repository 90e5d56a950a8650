import type { ReactNode } from 'react'
import { releaseStats, showSheet } from '../../../functions/cast/changes'
import { isHeld } from '../../../functions/cast/sync'
import { useCastText } from '../../../hooks/player/useCastText'
import {
  useCastDelay,
  useMatchSession,
  usePlayer,
} from '../../../hooks/usePlayer'
import { useStrings } from '../../../hooks/useStrings'
import { Chip } from '../../ui/Chip'
import { Nudges } from './Nudges'

/** The end of the timeline bar while a delay is set. */
export function SyncControls({ matchId }: { matchId: string }): ReactNode {
  const t = useStrings()
  const text = useCastText()
  const { change } = usePlayer()
  const session = useMatchSession(matchId)
  const span = text.span(useCastDelay(matchId).delayMs)
  if (!session) return null
  if (isHeld(session.sync))
    return (
      <Chip
        filled
        icon='play-arrow'
        label={`${t('streams.sync.release')} · ${span}`}
        onPress={() => change(releaseStats)}
      />
    )
  return (
    <Nudges>
      <Chip
        filled
        label={t('streams.sync.behind', { span })}
        accessibilityHint={t('streams.sync.title')}
        onPress={() => change(showSheet('sync'))}
      />
    </Nudges>
  )
}
