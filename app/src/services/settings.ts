import { getCalendars } from 'expo-localization'
import { LANGUAGES, type Language } from '../resources/strings'
import { ACCENTS, type Accent } from '../themes'
import { readStored, writeStored } from './storage'

const KEY = 'settings'

export interface Settings {
  notificationsEnabled: boolean
  dataSaver: boolean
  timeFormat: '12h' | '24h'
  accent: Accent
  /** Null follows the device. */
  language: Language | null
}

/** Each setting's options, its default first. */
const options = (): {
  [Name in keyof Settings]: readonly Settings[Name][]
} => ({
  notificationsEnabled: [true, false],
  dataSaver: [false, true],
  timeFormat:
    getCalendars()[0].uses24hourClock === false
      ? ['12h', '24h']
      : ['24h', '12h'],
  accent: ACCENTS,
  language: [null, ...LANGUAGES],
})

/** A damaged setting falls back to its default, and takes no other with it. */
export async function loadSettings(): Promise<Settings> {
  const stored = Object(await readStored(KEY)) as Record<string, unknown>
  const entries = Object.entries<readonly unknown[]>(options()).map(
    ([name, allowed]) => [
      name,
      allowed.includes(stored[name]) ? stored[name] : allowed[0],
    ],
  )
  return Object.fromEntries(entries) as Settings
}

export const saveSettings = (settings: Settings): Promise<void> =>
  writeStored(KEY, settings)
