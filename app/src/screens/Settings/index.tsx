import { TIME_FORMATS } from '@lmt/core/model/follow'
import { useNavigation } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { WarningCard } from '../../components/cards/WarningCard'
import { PermissionWarning } from '../../components/generic/PermissionWarning'
import { Card } from '../../components/ui/Card'
import { Icon } from '../../components/ui/Icon'
import { Screen } from '../../components/ui/Screen'
import { listContent } from '../../components/ui/Screen/styles'
import { Scroll } from '../../components/ui/Scroll'
import { Segmented } from '../../components/ui/Segmented'
import { Text } from '../../components/ui/Text'
import { Touchable } from '../../components/ui/Touchable'
import { useSettings } from '../../hooks/useSettings'
import { useStrings } from '../../hooks/useStrings'
import { LANGUAGES, type Language } from '../../resources/strings'
import type { Settings } from '../../services/settings'
import { theme } from '../../themes'
import { AccentPicker } from './AccentPicker'
import { styles } from './styles'
import { SwitchSetting } from './SwitchSetting'

/** Each in its own language, so that a fan can always find theirs. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  pt: 'Português',
}

export function SettingsScreen(): ReactNode {
  const t = useStrings()
  const navigation = useNavigation()
  const settings = useSettings()
  const [isSaved, setIsSaved] = useState(true)

  const change = (changes: Partial<Settings>): void =>
    void settings.change(changes).then(
      () => setIsSaved(true),
      () => setIsSaved(false),
    )
  const openAbout = (): void =>
    navigation.navigate('tabs', {
      screen: 'settings',
      params: { screen: 'about' },
    })

  return (
    <Screen title={t('common.tabs.settings')}>
      <Scroll contentContainerStyle={listContent}>
        {!isSaved && (
          <WarningCard
            title={t('settings.unsaved.title')}
            message={t('settings.unsaved.message')}
          />
        )}
        <SwitchSetting
          title={t('settings.notifications.title')}
          hint={t('settings.notifications.hint')}
          value={settings.notificationsEnabled}
          onChange={(notificationsEnabled) => change({ notificationsEnabled })}
        />
        {settings.notificationsEnabled && <PermissionWarning />}
        <SwitchSetting
          title={t('settings.dataSaver.title')}
          hint={t('settings.dataSaver.hint')}
          value={settings.dataSaver}
          onChange={(dataSaver) => change({ dataSaver })}
        />
        <Card>
          <Text variant='strong'>{t('settings.timeFormat.title')}</Text>
          <Segmented
            options={TIME_FORMATS.map((value) => ({
              value,
              label: t(`settings.timeFormat.${value}`),
            }))}
            value={settings.timeFormat}
            onChange={(timeFormat) => change({ timeFormat })}
          />
        </Card>
        <Card>
          <Text variant='strong'>{t('settings.accent.title')}</Text>
          <AccentPicker
            value={settings.accent}
            onChange={(accent) => change({ accent })}
          />
        </Card>
        <Card>
          <Text variant='strong'>{t('settings.language.title')}</Text>
          <Segmented
            options={[null, ...LANGUAGES].map((value) => ({
              value,
              label: value
                ? LANGUAGE_NAMES[value]
                : t('settings.language.device'),
            }))}
            value={settings.language}
            onChange={(language) => change({ language })}
          />
        </Card>
        <Touchable onPress={openAbout}>
          <Card style={styles.row}>
            <Text
              variant='strong'
              style={styles.words}
            >
              {t('settings.about.title')}
            </Text>
            <Icon
              name='chevron-right'
              color={theme.subtext}
            />
          </Card>
        </Touchable>
      </Scroll>
    </Screen>
  )
}
