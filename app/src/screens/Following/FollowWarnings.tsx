import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { WarningCard } from '../../components/cards/WarningCard'
import { PermissionWarning } from '../../components/generic/PermissionWarning'
import { useFollows } from '../../hooks/useFollows'
import { useSettings } from '../../hooks/useSettings'
import { useStrings } from '../../hooks/useStrings'

export function FollowWarnings(): ReactNode {
  const t = useStrings()
  const navigation = useNavigation()
  const { follows, storage } = useFollows()
  const { notificationsEnabled } = useSettings()
  const openSettings = {
    label: t('alerts.off.openSettings'),
    onPress: () =>
      navigation.navigate('tabs', {
        screen: 'settings',
        params: { screen: 'options', pop: true },
      }),
  }

  return (
    <>
      {storage === 'failed' && (
        <WarningCard
          title={t('settings.unsaved.title')}
          message={t('settings.unsaved.message')}
        />
      )}
      {notificationsEnabled && <PermissionWarning />}
      {!notificationsEnabled && follows.length > 0 && (
        <WarningCard
          title={t('alerts.off.title')}
          message={t('alerts.off.disabled')}
          action={openSettings}
        />
      )}
    </>
  )
}
