import { pack } from '@lmt/core/codec/shape'
import {
  encodeMessage,
  liveListShape,
  mirrorMessage,
  updateMessage,
} from '@lmt/core/feed/messages'
import { BLANK_EVENT } from '@lmt/core/model/game'
import {
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native'
import range from 'lodash/range'
import { Dimensions } from 'react-native'
import { App } from '../../../App'
import { aGame, aHeader, aSeries, START } from '../../../test/matches'
import { api } from '../../services/api'
import { clearCache } from '../../services/cache'

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes),
}))
jest.mock('expo-linking', () => ({ createURL: () => 'livematchtracker://' }))
jest.useFakeTimers({ now: START })
// The first test compiles the whole app.
jest.setTimeout(240_000)

const bansOf = (total) =>
  range(total).map((index) => ({
    heroId: 30 + index,
    side: index % 2 ? 'dire' : 'radiant',
    isPick: false,
    order: null,
  }))

async function openMatch(game, header = aHeader()) {
  const series = aSeries({ games: [header] })
  const patch = pack(liveListShape, {
    ...liveListShape.empty,
    matches: [{ series, viewers: 5 }],
  })
  const replies = {
    '/live/feed': encodeMessage(mirrorMessage, {
      tag: 'a',
      isWhole: true,
      patch,
    }),
    '/matches/m1/feed': encodeMessage(updateMessage, {
      base: { seq: 1, time: START, series, game },
      revisions: [],
      casts: null,
    }),
  }
  api.defaults.adapter = async (config) => ({
    config,
    status: 200,
    headers: {},
    data: replies[config.url]?.buffer ?? { follows: [] },
  })
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  })
  render(<App />)
  fireEvent.press(
    await screen.findByLabelText(/Abyss Wardens versus Copper Foxes/),
  )
  await screen.findByLabelText('Kills 3 to 7')
}

const openTab = (name) => fireEvent.press(screen.getByRole('tab', { name }))

beforeEach(clearCache)

test.each([14, 12, 10, 0])(
  'a game with %d bans shows each of them',
  async (total) => {
    await openMatch(aGame({ draft: bansOf(total) }))
    expect(screen.queryAllByLabelText(/banned by/)).toHaveLength(total)
    expect(screen.queryAllByText('No bans')).toHaveLength(total === 0 ? 1 : 0)
  },
)

test('the scoreboard sorts, and a row opens Player Detail', async () => {
  await openMatch(aGame())
  fireEvent.press(screen.getByLabelText('Net worth'))
  const first = () => screen.getAllByTestId('player-row')[0]
  await waitFor(() =>
    expect(within(first()).getByText('5.9k')).toBeOnTheScreen(),
  )

  fireEvent.press(first())
  fireEvent.press(screen.getAllByLabelText(/^Blink Dagger/)[0], {
    nativeEvent: { pageY: 400 },
  })
  expect(screen.getByText('Blink Dagger · bought at 9:00')).toBeOnTheScreen()
})

test('nine players, the map, the log and the graphs all draw', async () => {
  const kill = {
    ...BLANK_EVENT,
    type: 'kill',
    atSec: 590,
    side: 'dire',
    victimHeroId: 2,
  }
  await openMatch(
    aGame({
      players: aGame().players.slice(0, 9),
      events: [kill],
      fallenBuildings: ['radiant_top_t1'],
    }),
  )
  expect(screen.getAllByTestId('player-row')).toHaveLength(9)
  openTab('Map')
  expect(
    screen.getByLabelText('Radiant top tier 1 tower, destroyed'),
  ).toBeOnTheScreen()
  openTab('Log')
  expect(screen.getByLabelText('9:50 Axe died')).toBeOnTheScreen()
  openTab('Graphs')
  expect(screen.getByText('+3,400')).toBeOnTheScreen()
})

test('a screen reader steps the timeline back', async () => {
  await openMatch(aGame())
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  })
  await waitFor(() =>
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 98 }),
  )
})

test('the clock ticks between polls', async () => {
  await openMatch(aGame(), aHeader({ updatedAt: Date.now() }))
  expect(
    await screen.findByText('10:03', {}, { timeout: 4900 }),
  ).toBeOnTheScreen()
})
