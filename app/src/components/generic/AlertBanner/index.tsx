import type { Push } from '@lmt/core/api/install'
import { useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useState, type ReactNode } from 'react'
import { AccessibilityInfo } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useAccent } from '../../../hooks/useAccent'
import { useDemoPushes } from '../../../hooks/useDemoPushes'
import { useStrings } from '../../../hooks/useStrings'
import { pushGateway } from '../../../services/push'
import { Box } from '../../ui/Box'
import { Card } from '../../ui/Card'
import { Icon } from '../../ui/Icon'
import { IconButton } from '../../ui/IconButton'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'
import { styles } from './styles'

const SHOWN_MS = 20_000

/** Shows, one at a time, the pushes that arrive while the app is open, and opens the match of any tapped push. */
export function AlertBanner(): ReactNode {
  const t = useStrings()
  const accent = useAccent()
  const navigation = useNavigation()
  const [[push], setPushes] = useState<Push[]>([])
  useDemoPushes()

  const dismiss = useCallback(() => setPushes((all) => all.slice(1)), [])
  const open = useCallback(
    (matchId: string) => navigation.navigate('match', { matchId }),
    [navigation],
  )
  useEffect(() => pushGateway.onNotificationOpened(open), [open])
  useEffect(
    () =>
      pushGateway.onNotificationReceived((received) =>
        setPushes((all) => [...all, received]),
      ),
    [],
  )
  useEffect(() => {
    if (!push) return
    AccessibilityInfo.announceForAccessibility(push.title)
    const timer = setTimeout(dismiss, SHOWN_MS)
    return () => clearTimeout(timer)
  }, [push, dismiss])

  if (!push) return null
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={styles.layer}
    >
      <Card
        role='alert'
        style={[styles.card, { borderColor: accent }]}
      >
        <Touchable
          style={styles.push}
          onPress={() => {
            dismiss()
            open(push.matchId)
          }}
        >
          <Icon
            name='notifications-active'
            color={accent}
          />
          <Box style={styles.words}>
            <Text
              variant='strong'
              numberOfLines={2}
            >
              {push.title}
            </Text>
            <Text variant='subtext'>{t('alerts.liveNow')}</Text>
          </Box>
        </Touchable>
        <IconButton
          icon='close'
          label={t('common.close')}
          onPress={dismiss}
        />
      </Card>
    </SafeAreaView>
  )
}
