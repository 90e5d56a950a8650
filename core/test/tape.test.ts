import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { cursorOf, EMPTY_MATCH, revise, seqOfCursor } from '../src/feed/fold'
import {
  decodeMessage,
  encodeMessage,
  FormatVersionError,
  stretchMessage,
} from '../src/feed/messages'
import { extendTape, receive, startTape, stateAt } from '../src/feed/tape'

function revisionsOf(gapsMs) {
  let state = EMPTY_MATCH
  return gapsMs.map((gapMs, index) => {
    const revision = revise(
      state,
      { series: { ...state.series, scoreA: index + 1 }, game: null },
      state.time + gapMs,
    )
    state = revision.state
    return revision
  })
}
const bytesOf = (revisions) => revisions.map((revision) => revision.bytes)
const anyMatch = fc
  .array(fc.integer({ min: -50, max: 9000 }), {
    minLength: 2,
    maxLength: 150,
    size: 'max',
  })
  .map(revisionsOf)

describe('a tape', () => {
  it("shows the server's state at any time, however its revisions arrived", () => {
    fc.assert(
      fc.property(anyMatch, fc.nat(), fc.nat(), (revisions, split, moment) => {
        const at = 1 + (split % revisions.length)
        const batches = [revisions.slice(1, at), revisions.slice(at)].map(
          bytesOf,
        )
        const tape = batches.reduce(extendTape, startTape(revisions[0].state))
        const time = moment % (revisions.at(-1).state.time + 100)
        const expected =
          revisions.findLast(({ state }) => state.time <= time)?.state ?? null
        expect(stateAt(tape, time)).toEqual(expected)
      }),
    )
  })

  it('case 20: ends equal to the server when replies are dropped, repeated or reordered', () => {
    const anyStep = fc.record({
      grow: fc.nat(3),
      deliver: fc.array(fc.nat(), { maxLength: 3 }),
    })
    fc.assert(
      fc.property(
        anyMatch,
        fc.array(anyStep, { maxLength: 40 }),
        (revisions, steps) => {
          let tape = null
          let newest = 1
          const poll = () => {
            const asked = tape && cursorOf(tape.head)
            const reply = asked
              ? {
                  base: null,
                  revisions: bytesOf(
                    revisions.slice(seqOfCursor(asked), newest),
                  ),
                }
              : { base: revisions[newest - 1].state, revisions: [] }
            return { asked, message: encodeMessage(stretchMessage, reply) }
          }
          const take = ({ asked, message }) => {
            tape = receive(tape, asked, decodeMessage(stretchMessage, message))
            expect(tape.head).toEqual(revisions[tape.head.seq - 1].state)
          }
          const sent = []
          for (const { grow, deliver } of steps) {
            newest = Math.min(newest + grow, revisions.length)
            sent.push(poll())
            for (const pick of deliver) take(sent[pick % sent.length])
          }
          take(poll())
          expect(tape.head).toEqual(revisions[newest - 1].state)
        },
      ),
    )
  })
})

describe('a revision', () => {
  it('is not made when nothing changed', () => {
    const [{ state }] = revisionsOf([5])
    expect(revise(state, structuredClone(state), 9000)).toBeNull()
  })

  it('is later than the one before, even when the clock was set back', () => {
    expect(revisionsOf([5000, -3000]).map(({ state }) => state.time)).toEqual([
      5000, 5001,
    ])
  })

  it('in a later format is refused by name', () => {
    expect(() => decodeMessage(stretchMessage, Uint8Array.of(99, 0))).toThrow(
      FormatVersionError,
    )
  })
})
