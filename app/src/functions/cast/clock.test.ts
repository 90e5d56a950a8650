import { EMPTY_MATCH, revise } from '@lmt/core/feed/fold'
import { extendTape, startTape } from '@lmt/core/feed/tape'
import { parseClock, placeClock } from './clock'

const START = 1_800_000_000_000
const at = (seconds) => START + seconds * 1000

/** A delivery every 5 s from one second to another. `gamesAt` gives the games' headers. */
function tapeOf(from, to, gamesAt) {
  let state = EMPTY_MATCH
  const revisions = []
  for (let second = from; second <= to; second += 5) {
    const games = gamesAt(second).map((fields, index) => ({
      id: `game${index}`,
      number: index + 1,
      status: 'live',
      radiantTeamId: '',
      killsRadiant: 0,
      killsDire: 0,
      netWorthLead: 0,
      spectators: 0,
      winner: null,
      stillDeliveries: 0,
      startedAt: START,
      endedAt: null,
      updatedAt: at(second),
      ...fields,
    }))
    const series = { ...state.series, games }
    revisions.push(revise(state, { series, game: null }, at(second)))
    state = revisions.at(-1).state
  }
  return extendTape(
    startTape(revisions[0].state),
    revisions.slice(1).map(({ bytes }) => bytes),
  )
}

const running = (second) => [{ clockSec: second }]
const behind = (seconds) => ({ is: 'behind', ms: seconds * 1000 })

test.each([
  ['30:32', 1832],
  [' 30.32 ', 1832],
  ['30 32', 1832],
  ['３０：３２', 1832],
  ['3032', 1832],
  ['532', 332],
  ['102:05', 6125],
  ['30', 1800],
  ['−0:45', -45],
  ['30:60', null],
  ['30:3', null],
  ['', null],
  ['soon', null],
])('the clock %j is %j seconds', (text, seconds) => {
  expect(parseClock(text)).toBe(seconds)
})

test('a clock between two deliveries is placed to the second', () => {
  const tape = tapeOf(0, 1200, running)
  expect(placeClock([tape], 1161, at(1203))).toEqual(behind(42))
  expect(placeClock([tape], 1202, at(1203))).toEqual(behind(1))
  expect(placeClock([tape], 1223, at(1203))).toEqual({
    is: 'ahead',
    ms: 20_000,
  })
  expect(placeClock([tape], 302, at(1203))).toEqual({ is: 'tooFar' })
})

test('a pause since that clock counts towards the delay', () => {
  const tape = tapeOf(0, 400, (second) => [
    { clockSec: second < 200 ? second : Math.max(200, second - 90) },
  ])
  expect(placeClock([tape], 190, at(400))).toEqual(behind(210))
})

test('history is used for a clock from before the live tape', () => {
  const [history, live] = [tapeOf(0, 500, running), tapeOf(500, 600, running)]
  expect(placeClock([live], 480, at(600))).toEqual({ is: 'tooFar' })
  expect(placeClock([live, history], 480, at(600))).toEqual(behind(120))
})

test('a cast can still be in the game before', () => {
  const tape = tapeOf(1900, 2400, (second) =>
    second <= 2000
      ? running(second)
      : [
          { status: 'finished', clockSec: 2000, updatedAt: at(2000) },
          { clockSec: Math.max(0, second - 2300) },
        ],
  )
  expect(placeClock([tape], 1950, at(2400))).toEqual(behind(450))
  expect(placeClock([tape], 40, at(2400))).toEqual(behind(60))
  expect(placeClock([tape], -30, at(2400))).toEqual(behind(130))
})

test('the draft has no clock to go by', () => {
  const tape = tapeOf(0, 60, () => [{ status: 'draft', clockSec: 0 }])
  expect(placeClock([tape], 0, at(60))).toEqual({ is: 'noClock' })
})
