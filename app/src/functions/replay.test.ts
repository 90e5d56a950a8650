import { extendTape, startTape } from '@lmt/core/feed/tape'
import fc from 'fast-check'
import { revisionsAt, START } from '../../test/matches'
import { momentAt } from './replay'
import { shareOfClock, spotAtShare, trackOf } from './track'

const tapeOf = ([first, ...rest]) =>
  extendTape(
    startTape(first.state),
    rest.map(({ bytes }) => bytes),
  )
const clockOf = (moment) => moment.state.series.games[0].clockSec

function recordingOf(clocks, split, to = Infinity) {
  const revisions = revisionsAt(clocks)
  return {
    gameId: '1',
    from: START,
    to,
    tapes: [
      tapeOf(revisions.slice(split)),
      tapeOf(revisions.slice(0, split + 1)),
    ],
  }
}

test('a clock leads to the first state that has reached it, across pauses and tapes', () => {
  const anyClocks = fc
    .array(fc.constantFrom(0, 5, 6), {
      minLength: 1,
      maxLength: 90,
      size: 'max',
    })
    .map((steps) => {
      let clock = 0
      return [0, ...steps.map((step) => (clock += step)), clock + 5]
    })
  fc.assert(
    fc.property(anyClocks, fc.nat(), fc.nat(), (clocks, split, pick) => {
      const clockSec = 1 + (pick % clocks.at(-1))
      const moment = momentAt(recordingOf(clocks, split % clocks.length), {
        clockSec,
      })
      expect(moment.state.seq).toBe(
        clocks.findIndex((clock) => clock >= clockSec) + 1,
      )
    }),
    { seed: 1 },
  )
})

test('the draft is spread over its time, as its clock stands at 0', () => {
  const recording = recordingOf([0, 0, 0, 0, 0, 5, 10], 6)
  expect(
    [0, 0.5, 1].map(
      (draftShare) => momentAt(recording, { draftShare }).state.seq,
    ),
  ).toEqual([1, 3, 5])
})

test('no spot reaches past the latest time that the fan may see', () => {
  const recording = recordingOf([0, 5, 10, 15, 20], 2, START + 12_000)
  expect(clockOf(momentAt(recording, { clockSec: 20 }))).toBe(10)
  expect(clockOf(momentAt(recording, { time: START + 60_000 }))).toBe(10)
})

test('a spot before the tapes has no moment until the history is here', () => {
  const { tapes, ...recording } = recordingOf([0, 5, 10, 15, 20], 3)
  expect(
    momentAt({ ...recording, tapes: tapes.slice(0, 1) }, { clockSec: 5 }),
  ).toBeNull()
})

test('a game joined midway starts where it was first seen', () => {
  expect(
    clockOf(momentAt(recordingOf([1210, 1215, 1220], 2), { clockSec: 1200 })),
  ).toBe(1210)
  expect(trackOf(1500, [{ minute: 21 }])).toEqual({
    draftShare: 0,
    startSec: 1200,
    endSec: 1500,
  })
})

test('a clock on the track is found again at its own place', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 7200 }), fc.nat(), (endSec, pick) => {
      const track = trackOf(endSec, [{ minute: 0 }])
      const clockSec = 1 + (pick % endSec)
      expect(spotAtShare(track, shareOfClock(track, clockSec))).toEqual({
        clockSec,
      })
    }),
    { seed: 1 },
  )
})
