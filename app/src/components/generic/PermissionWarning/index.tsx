import { useState, type ReactNode } from 'react'
import { useFollows } from '../../../hooks/useFollows'
import { useStrings } from '../../../hooks/useStrings'
import { pushGateway } from '../../../services/push'
import { WarningCard } from '../../cards/WarningCard'

/** Shows while the system keeps a fan's alerts from arriving. */
export function PermissionWarning(): ReactNode {
  const t = useStrings()
  const { follows, permission, requestPermission } = useFollows()
  const [needsDirections, setNeedsDirections] = useState(false)
  if (permission !== 'denied' || follows.length === 0) return null

  async function allow(): Promise<void> {
    if ((await requestPermission()) === 'granted') return
    await pushGateway.openSettings().catch(() => setNeedsDirections(true))
  }

  return (
    <WarningCard
      title={t('alerts.off.title')}
      message={t(
        needsDirections ? 'alerts.off.directions' : 'alerts.off.denied',
      )}
      action={{ label: t('alerts.off.openSettings'), onPress: allow }}
    />
  )
}
