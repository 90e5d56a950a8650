import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import Constants from 'expo-constants'
import type { ReactNode } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { AlertBanner } from '../components/generic/AlertBanner'
import { ListenBar } from '../components/player/ListenBar'
import { PlayerHost } from '../components/player/PlayerHost'
import { Box } from '../components/ui/Box'
import { useAccent } from '../hooks/useAccent'
import { useReconnect } from '../hooks/useReconnect'
import { LeagueScreen } from '../screens/League'
import { MatchDetailScreen } from '../screens/MatchDetail'
import { TeamScreen } from '../screens/Team'
import { theme } from '../themes'
import { linking } from './linking'
import type { RootParams } from './params'
import { styles } from './styles'
import { TabRoutes } from './tab.routes'

const Stack = createNativeStackNavigator<RootParams>()

const documentTitle = {
  formatter: (): string => Constants.expoConfig?.name ?? '',
}

export function Routes(): ReactNode {
  const colors = {
    ...DarkTheme.colors,
    primary: useAccent(),
    background: theme.background,
    card: theme.background,
    border: theme.raised,
  }
  useReconnect()
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DarkTheme, colors }}
      documentTitle={documentTitle}
    >
      <Box style={styles.app}>
        {/* Its own provider, so that screens leave the home bar's room to the listening bar when that shows. */}
        <SafeAreaProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name='tabs'
              component={TabRoutes}
            />
            <Stack.Screen
              name='match'
              component={MatchDetailScreen}
            />
            <Stack.Screen
              name='team'
              component={TeamScreen}
            />
            <Stack.Screen
              name='league'
              component={LeagueScreen}
            />
          </Stack.Navigator>
        </SafeAreaProvider>
        <ListenBar />
        <PlayerHost />
        <AlertBanner />
      </Box>
    </NavigationContainer>
  )
}
