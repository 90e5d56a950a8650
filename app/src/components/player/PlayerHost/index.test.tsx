// The phone's side of the player, against a stand-in for expo-video's native half.
import { EMPTY_MATCH } from '@lmt/core/feed/fold'
import { startTape } from '@lmt/core/feed/tape'
import { NavigationContainer } from '@react-navigation/native'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { createVideoPlayer } from 'expo-video'
import { AppState } from 'react-native'
import { USUAL_OFFER } from '../../../functions/cast/quality'
import { PlayerProvider } from '../../../hooks/usePlayer'
import { SettingsProvider } from '../../../hooks/useSettings'
import '../../../i18n'
import { getJson } from '../../../services/api'
import { pollMatch } from '../../../services/feeds'
import { CastList } from '../CastList'
import { ListenBar } from '../ListenBar'
import { PlayerHost } from '.'

jest.mock('../../../services/feeds')
jest.mock('../../../services/api')

const cast = {
  channel: 'caster',
  language: 'en',
  viewers: 10,
  matchedBy: 'teams',
  media: 'videoAndAudio',
}
const listing = (casts) =>
  pollMatch.mockResolvedValue({
    tape: startTape(EMPTY_MATCH),
    casts: { tag: '', value: casts },
  })
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))

let appListeners
function setAppState(state) {
  AppState.currentState = state
  act(() => appListeners.forEach((listener) => listener(state)))
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.clearAllMocks()
  appListeners = new Set()
  AppState.currentState = 'active'
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appListeners.add(listener)
    return { remove: () => appListeners.delete(listener) }
  })
  getJson.mockResolvedValue(USUAL_OFFER)
  listing([cast])
})

async function start(button, settings = {}) {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <SettingsProvider
        stored={{ accent: 'purple', language: 'en', ...settings }}
      >
        <PlayerProvider>
          <NavigationContainer>
            <CastList
              matchId=''
              casts={[cast]}
            />
            <ListenBar />
            <PlayerHost />
          </NavigationContainer>
        </PlayerProvider>
      </SettingsProvider>
    </QueryClientProvider>,
  )
  await pass(0)
  fireEvent.press(screen.getByRole('button', { name: button }))
  await pass(0)
  const player = createVideoPlayer.mock.results[0].value
  const report = (status) =>
    act(() => player.emit('statusChange', { status: (player.status = status) }))
  report('readyToPlay')
  const source = () => player.replaceAsync.mock.lastCall[0]
  return { player, report, source }
}

test('listening plays only the audio, in the background, with lock-screen controls', async () => {
  const { player, source } = await start(/^Listen to/)
  expect(source()).toMatchObject({
    uri: '/media/caster/audio.m3u8',
    contentType: 'hls',
    metadata: { artist: 'caster' },
  })
  setAppState('background')
  expect(player).toMatchObject({
    playing: true,
    staysActiveInBackground: true,
    showNowPlayingNotification: true,
  })

  act(() => player.pause())
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen()
  act(() => player.play())
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
})

test("case 24: with timers stopped, the player's clock polls until the cast goes offline", async () => {
  const { player, source } = await start(/^Listen to/)
  setAppState('background')
  async function playOn() {
    jest.setSystemTime(Date.now() + 5000)
    await act(async () => player.emit('timeUpdate'))
    await act(async () => player.emit('timeUpdate'))
  }
  pollMatch.mockClear()
  await playOn()
  await playOn()
  expect(pollMatch).toHaveBeenCalledTimes(2)

  listing([])
  await playOn()
  await playOn()
  expect(source()).toBeNull()
  expect(screen.getByText('This cast has ended')).toBeOnTheScreen()
  pollMatch.mockClear()
  await playOn()
  expect(pollMatch).not.toHaveBeenCalled()
})

test('case 24: video is unloaded in the background, and loaded again after it', async () => {
  const { player, source } = await start(/^Watch/, { dataSaver: true })
  expect(player.staysActiveInBackground).toBe(false)
  setAppState('background')
  expect(source()).toBeNull()
  setAppState('active')
  await pass(0)
  await pass(0)
  expect(source().uri).toBe('/media/caster/video.m3u8?maxHeight=360')
  expect(player.playing).toBe(true)
})

test('buffering is not a pause, and an error loads the cast again', async () => {
  const { player, report } = await start(/^Listen to/)
  report('loading')
  act(() => player.emit('playingChange', { isPlaying: false }))
  await pass(1000)
  expect(screen.getByText('Buffering…')).toBeOnTheScreen()

  report('error')
  expect(screen.getByText(/Not coming through/)).toBeOnTheScreen()
  await pass(2000)
  await pass(0)
  report('readyToPlay')
  expect(getJson).toHaveBeenCalledTimes(2)
  expect(screen.getByText(/audio only/)).toBeOnTheScreen()
})
