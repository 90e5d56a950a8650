import { MAX_FOLLOWS } from '@lmt/core/model/follow'
import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import {
  focusManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query'
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native'
import { Linking } from 'react-native'
import { FollowingScreen } from '.'
import { AlertBanner } from '../../components/generic/AlertBanner'
import { FollowStar } from '../../components/generic/FollowStar'
import { FollowsProvider } from '../../hooks/useFollows'
import { SettingsProvider } from '../../hooks/useSettings'
import { LEDGER_KEY } from '../../services/follows/ledgerStore'
import { followServer } from '../../services/follows/server'
import { pushGateway } from '../../services/push'
import type { LocalPushGateway } from '../../services/push/localGateway'
import { loadSettings } from '../../services/settings'
import { writeStored } from '../../services/storage'
import type { RootParams } from '../../routes/params'

jest.mock('../../services/follows/server')
jest.mock('../../hooks/useDemoPushes')
// Metro builds this from source. The compiled copy that jest would take has lost its worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual(
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  ),
)

const TEAM = {
  id: '1001',
  name: 'Abyss Wardens',
  tag: 'ABY',
  logoUrl: null,
  region: '',
}
const PATIENTLY = { timeout: 30_000 }
const Stack = createNativeStackNavigator<RootParams>()
const server = jest.mocked(followServer)
const gateway = pushGateway as LocalPushGateway

/** The Following screen, a team's star and the alert banner. */
async function start(permission: 'granted' | 'denied') {
  const allowed = jest
    .spyOn(gateway, 'getPermission')
    .mockResolvedValue(permission)
  const navigation = createNavigationContainerRef<RootParams>()
  render(
    <QueryClientProvider client={new QueryClient()}>
      <SettingsProvider stored={await loadSettings()}>
        <FollowsProvider>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator>
              <Stack.Screen
                name='tabs'
                component={FollowingScreen}
              />
              <Stack.Screen name='match'>{() => null}</Stack.Screen>
            </Stack.Navigator>
            <FollowStar
              targetType='team'
              target={TEAM}
            />
            <AlertBanner />
          </NavigationContainer>
        </FollowsProvider>
      </SettingsProvider>
    </QueryClientProvider>,
  )
  await waitFor(() => expect(server.putInstall).toHaveBeenCalled(), PATIENTLY)
  return { allowed, route: () => navigation.getCurrentRoute() }
}

const tap = (name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })))

beforeEach(async () => {
  jest.clearAllMocks()
  await AsyncStorage.clear()
  server.putInstall.mockResolvedValue([])
  server.putFollow.mockResolvedValue(true)
})

test('a denied follow is saved, and alerts come on after a visit to the system settings', async () => {
  const { allowed } = await start('denied')
  await tap('Follow Abyss Wardens')
  expect(screen.getByLabelText('Alerts for Abyss Wardens')).toBeOnTheScreen()
  expect(screen.getByText('Alerts are off')).toBeOnTheScreen()
  expect(server.putInstall.mock.lastCall![0].pushToken).toBeNull()

  jest.mocked(Linking.openSettings).mockResolvedValue()
  await tap('Open settings')
  expect(Linking.openSettings).toHaveBeenCalled()
  allowed.mockResolvedValue('granted')
  await act(async () => focusManager.onFocus())
  expect(screen.queryByText('Alerts are off')).toBeNull()
  await waitFor(
    () => expect(server.putInstall.mock.lastCall![0].pushToken).toBe('local'),
    PATIENTLY,
  )
})

test('a follow that storage refuses is shown with a warning', async () => {
  await start('granted')
  const setItem = jest.mocked(AsyncStorage.setItem)
  await setItem.withImplementation(
    () => Promise.reject(new Error('full')),
    async () => void (await tap('Follow Abyss Wardens')),
  )
  expect(screen.getByText('Not saved on this device')).toBeOnTheScreen()
  expect(screen.getByText('Abyss Wardens')).toBeOnTheScreen()
})

test('a star past the limit says why it does nothing', async () => {
  const follows = Array.from({ length: MAX_FOLLOWS }, (_, id) => ({
    targetType: 'league' as const,
    targetId: String(id),
    name: `League ${id}`,
    notify: true,
    createdAt: '',
  }))
  await writeStored(LEDGER_KEY, { follows, isWhole: true })
  server.putInstall.mockResolvedValue(follows)
  await start('granted')
  await tap('Follow Abyss Wardens')
  expect(screen.getByText('500 follows at most')).toBeOnTheScreen()
  expect(server.putFollow).not.toHaveBeenCalled()
})

test('a tapped system notification opens its match', async () => {
  const { route } = await start('granted')
  await act(async () => gateway.emitOpened('m7'))
  expect(route()).toMatchObject({ name: 'match', params: { matchId: 'm7' } })
})

test('pushes that arrive together are shown one after the other', async () => {
  const { route } = await start('granted')
  await act(async () => {
    for (const matchId of ['m1', 'm2'])
      gateway.emitReceived({
        matchId,
        title: `Match ${matchId}`,
        body: '',
        expiresAt: '',
      })
  })
  expect(screen.queryByText('Match m2')).toBeNull()
  await tap('Close')
  await tap(/Match m2/)
  expect(route()).toMatchObject({ params: { matchId: 'm2' } })
})
