import { LONGEST_CAST_DELAY_MS } from '@lmt/core/model/cast'
import fc from 'fast-check'
import * as to from './changes'
import { USUAL_OFFER } from './quality'
import { isRetryDue } from './recovery'
import { startSession, troubleOf } from './session'
import { castDelay } from './sync'

const START = 1_800_000_000_000
const at = (seconds) => START + seconds * 1000
const choice = { matchId: 'm', cast: { channel: 'caster' }, mode: 'watch' }

/** A cast that plays with an offset of 30 s, after changes at these seconds. */
const after = (...steps) =>
  [[0, to.offered(USUAL_OFFER)], [0, to.ready], ...steps].reduce(
    (session, [second, change]) => change(session, at(second)),
    startSession(choice, 30_000, START),
  )
const delaySec = (session, second) =>
  castDelay(session.sync, at(second)).delayMs / 1000

test('a short pause holds the stats still, and adds to the delay but not to what is remembered', () => {
  expect(castDelay(after([10, to.pause]).sync, at(18))).toEqual({
    delayMs: 38_000,
    frozenAt: at(-20),
  })
  const resumed = after([10, to.pause], [18, to.resume])
  expect(delaySec(resumed, 99)).toBe(38)
  expect(resumed).toMatchObject({ load: 0, sync: { offsetMs: 30_000 } })
})

test('after a long pause the cast reloads at its live edge, and the stats go with it', () => {
  const resumed = after([10, to.pause], [130, to.resume])
  expect(resumed).toMatchObject({ load: 1, playback: 'connecting' })
  expect(delaySec(resumed, 131)).toBe(30)
})

test('stats that wait for the cast add to what is remembered', () => {
  const session = after([10, to.holdStats], [52, to.releaseStats])
  expect(session.sync.offsetMs).toBe(72_000)
})

test('stats run through a stall, and are put back by as much after it', () => {
  const stalled = after([10, to.stall])
  expect(castDelay(stalled.sync, at(14)).frozenAt).toBeNull()
  expect(delaySec(to.ready(stalled, at(14)), 14)).toBe(34)
})

test('a cast that ends while paused lets the stats run on, still behind', () => {
  const { sync } = after([10, to.pause], [15, to.end('ended')])
  expect(castDelay(sync, at(60))).toEqual({ delayMs: 35_000, frozenAt: null })
})

test('retries back off, and a stall is given time', () => {
  const dueAfter = (session) =>
    [1, 2, 4, 8, 12, 15].find((second) => isRetryDue(session, at(second)))
  let session = after([0, to.fail])
  const waits = []
  for (let failures = 0; failures < 6; failures++) {
    waits.push(dueAfter(session))
    session = to.fail(to.retry(session, START), START)
  }
  expect(waits).toEqual([1, 2, 4, 8, 15, 15])
  expect(dueAfter(after([0, to.stall]))).toBe(12)
  expect(dueAfter(after())).toBeUndefined()
  expect(troubleOf(session, false)).toBe('retrying')
  expect(troubleOf(session, true)).toBe('offline')
})

test('whatever happens, the delay stays between none and 15 minutes', () => {
  const change = fc.oneof(
    fc.constantFrom(
      ...[to.pause, to.resume, to.holdStats, to.releaseStats, to.stopSyncing],
      ...[to.stall, to.ready, to.fail, to.retry, to.suspend, to.wake],
      ...[to.offered(USUAL_OFFER), to.end('ended'), to.switchTo('listen')],
    ),
    fc.integer({ min: -1e6, max: 1e6 }).map(to.nudge),
  )
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(1000), change), { maxLength: 30 }),
      (steps) => {
        let [session, second] = [after(), 0]
        for (const [waitSec, apply] of steps) {
          second += waitSec
          session = apply(session, at(second))
          const { delayMs } = castDelay(session.sync, at(second))
          const { offsetMs, lagMs } = session.sync
          expect(Math.min(delayMs, offsetMs, lagMs)).toBeGreaterThanOrEqual(0)
          expect(Math.max(delayMs, offsetMs)).toBeLessThanOrEqual(
            LONGEST_CAST_DELAY_MS,
          )
        }
      },
    ),
    { seed: 1 },
  )
})

test.each([
  ['before', [to.pause, to.suspend]],
  ['after', [to.suspend, to.pause]],
])(
  'a video that the phone pauses just %s the app leaves plays on its return',
  (_, [first, second]) => {
    const back = after([10, first], [10.1, second], [60, to.wake])
    expect(back).toMatchObject({ playback: 'connecting', pausedAt: null })
    expect(castDelay(back.sync, at(61))).toEqual({
      delayMs: 30_000,
      frozenAt: null,
    })
  },
)

test('a video that the fan paused stays paused on their return', () => {
  const back = after([10, to.pause], [12, to.suspend], [60, to.wake])
  expect(back.pausedAt).toBe(at(10))
})
