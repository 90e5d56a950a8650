import type { ReactNode } from 'react'
import { releaseStats, showSheet } from '../../../functions/cast/changes'
import type { Session } from '../../../functions/cast/session'
import { isHeld } from '../../../functions/cast/sync'
import { usePlayer } from '../../../hooks/usePlayer'
import { useStrings } from '../../../hooks/useStrings'
import { Chip } from '../../ui/Chip'

export function SyncChip({ session }: { session: Session }): ReactNode {
  const t = useStrings()
  const { change } = usePlayer()
  const isWaiting = isHeld(session.sync)
  return (
    <Chip
      filled={isWaiting}
      icon={isWaiting ? 'play-arrow' : 'sync'}
      label={t(`streams.sync.${isWaiting ? 'release' : 'title'}`)}
      onPress={() => change(isWaiting ? releaseStats : showSheet('sync'))}
    />
  )
}
