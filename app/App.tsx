import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { CrashGuard } from './src/components/generic/CrashGuard'
import { FollowsProvider } from './src/hooks/useFollows'
import { PlayerProvider } from './src/hooks/usePlayer'
import { SettingsProvider } from './src/hooks/useSettings'
import { useStartup } from './src/hooks/useStartup'
import './src/i18n'
import { Routes } from './src/routes'
import { queryClient } from './src/services/queries'

export function App(): ReactNode {
  const startup = useStartup()
  if (!startup) return null
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <SettingsProvider stored={startup.settings}>
            <FollowsProvider>
              <CrashGuard>
                <PlayerProvider>
                  <Routes />
                </PlayerProvider>
              </CrashGuard>
            </FollowsProvider>
          </SettingsProvider>
        </QueryClientProvider>
        <StatusBar style='light' />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
