import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react'
import { deviceLanguage, i18n } from '../i18n'
import { saveSettings, type Settings } from '../services/settings'
import { StringsProvider } from './useStrings'

interface SettingsValue extends Settings {
  /** Takes effect at once, and rejects if it could not be stored. */
  change(changes: Partial<Settings>): Promise<void>
}

const SettingsContext = createContext<SettingsValue | null>(null)

export function SettingsProvider({
  stored,
  children,
}: {
  stored: Settings
  children: ReactNode
}): ReactNode {
  const [settings, setSettings] = useState(stored)
  const value = useMemo(
    (): SettingsValue => ({
      ...settings,
      change(changes) {
        const next = { ...settings, ...changes }
        setSettings(next)
        return saveSettings(next)
      },
    }),
    [settings],
  )
  useEffect(
    () => void i18n.changeLanguage(settings.language ?? deviceLanguage),
    [settings.language],
  )
  return (
    <SettingsContext value={value}>
      <StringsProvider>{children}</StringsProvider>
    </SettingsContext>
  )
}

export const useSettings = (): SettingsValue =>
  use(SettingsContext) as SettingsValue
