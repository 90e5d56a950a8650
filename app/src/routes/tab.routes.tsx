import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import { Icon, type IconName } from '../components/ui/Icon'
import { useStrings } from '../hooks/useStrings'
import { FollowingScreen } from '../screens/Following'
import { ScheduleScreen } from '../screens/Schedule'
import { SearchScreen } from '../screens/Search'
import { theme } from '../themes'
import { LiveRoutes } from './live.routes'
import type { TabParams } from './params'
import { SettingsRoutes } from './settings.routes'
import { styles } from './styles'

const Tabs = createBottomTabNavigator<TabParams>()

const ICONS: Record<keyof TabParams, IconName> = {
  live: 'sensors',
  schedule: 'event',
  search: 'search',
  following: 'star',
  settings: 'settings',
}

export function TabRoutes(): ReactNode {
  const t = useStrings()
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarInactiveTintColor: theme.subtext,
        tabBarLabelStyle: styles.tabLabel,
        tabBarIconStyle: styles.tabIcon,
        tabBarIcon: ({ color }) => (
          <Icon
            name={ICONS[route.name]}
            color={color}
          />
        ),
      })}
    >
      <Tabs.Screen
        name='live'
        component={LiveRoutes}
      />
      <Tabs.Screen
        name='schedule'
        component={ScheduleScreen}
      />
      <Tabs.Screen
        name='search'
        component={SearchScreen}
      />
      <Tabs.Screen
        name='following'
        component={FollowingScreen}
      />
      <Tabs.Screen
        name='settings'
        component={SettingsRoutes}
      />
    </Tabs.Navigator>
  )
}
