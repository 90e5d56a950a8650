import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { LiveScreen } from '../screens/Live'
import { FeaturedEventScreen } from '../screens/FeaturedEvent'
import type { LiveStackParams } from './params'

const Stack = createNativeStackNavigator<LiveStackParams>()

export function LiveRoutes(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name='matches'
        component={LiveScreen}
      />
      <Stack.Screen
        name='event'
        component={FeaturedEventScreen}
      />
    </Stack.Navigator>
  )
}
