import { noteServerDate, serverNow } from './serverClock'

const NOON = Date.UTC(2026, 7, 13, 12)
const AHEAD_MS = 600_000

/** A reply that the server dates at once, and that then takes `takesMs` to arrive. */
function receiveReply(serverAheadMs: number, takesMs: number) {
  const askedAt = Date.now()
  jest.advanceTimersByTime(takesMs)
  noteServerDate(new Date(askedAt + serverAheadMs).toUTCString(), askedAt)
}

const skewSec = () => Math.floor((serverNow() - Date.now()) / 1000)

beforeEach(() => {
  jest.useFakeTimers({ now: NOON })
  receiveReply(AHEAD_MS, 0)
})
afterEach(() => jest.useRealTimers())

test("the server's time is followed when the phone's clock is off, either way", () => {
  expect(skewSec()).toBe(600)
  receiveReply(-AHEAD_MS, 0)
  expect(skewSec()).toBe(-600)
})

test.each([
  ['on a slow network', 7000],
  ['after the app was suspended', 3_600_000],
])(
  'a reply that arrives late %s does not turn the clock back',
  (_, takesMs) => {
    receiveReply(AHEAD_MS, takesMs)
    expect(skewSec()).toBe(600)
  },
)

test('a reply with no date changes nothing', () => {
  noteServerDate(undefined, Date.now())
  expect(skewSec()).toBe(600)
})
