import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect, useState } from 'react'
import { loadGlyphs } from '../components/items/Glyph'
import { loadIcons } from '../components/ui/Icon'
import { keepCacheSaved, restoreCache } from '../services/cache'
import { loadSettings, type Settings } from '../services/settings'

void preventAutoHideAsync()

/** Null while the splash screen shows. Only what is on the phone is awaited, never the network. */
export function useStartup(): { settings: Settings } | null {
  const [startup, setStartup] = useState<{ settings: Settings } | null>(null)
  useEffect(() => {
    void Promise.allSettled([loadIcons(), loadGlyphs()])
    // An unreadable cache is only an empty one.
    void Promise.all([loadSettings(), restoreCache().catch(() => {})]).then(
      ([settings]) => {
        keepCacheSaved()
        setStartup({ settings })
        hide()
      },
    )
  }, [])
  return startup
}
