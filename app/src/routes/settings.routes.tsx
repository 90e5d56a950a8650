import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { SettingsScreen } from '../screens/Settings'
import { AboutScreen } from '../screens/About'
import type { SettingsStackParams } from './params'

const Stack = createNativeStackNavigator<SettingsStackParams>()

export function SettingsRoutes(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name='options'
        component={SettingsScreen}
      />
      <Stack.Screen
        name='about'
        component={AboutScreen}
      />
    </Stack.Navigator>
  )
}
