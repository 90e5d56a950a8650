import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { keyedList, list } from '../src/codec/lists'
import { optional, record } from '../src/codec/records'
import { counter, identifier, oneOf, orNull, text } from '../src/codec/scalars'
import { DamagedDataError, diff, pack, patch, unpack } from '../src/codec/shape'
import { matchShape } from '../src/feed/format'

const row = record({
  name: text,
  score: counter,
  at: orNull(counter),
  ids: list(identifier),
  kind: oneOf([null, 'a', 'b']),
})
const table = record({
  rows: list(row),
  keyed: keyedList(row, (r) => r.name),
  best: optional(row),
})

const plain = { noNullPrototype: true }
const anyRow = fc.record(
  {
    name: fc.string({ unit: 'grapheme', maxLength: 3 }),
    score: fc.integer({ min: -(2 ** 45), max: 2 ** 45 }),
    at: fc.option(fc.nat(3)),
    ids: fc.array(fc.nat(), { maxLength: 4 }),
    kind: fc.constantFrom(null, 'a', 'b'),
  },
  plain,
)
const anyTable = fc.record(
  { rows: fc.array(anyRow), keyed: fc.array(anyRow), best: fc.option(anyRow) },
  plain,
)

describe('the difference codec', () => {
  it('turns any value into any other, and leaves the first as it was', () => {
    fc.assert(
      fc.property(anyTable, anyTable, (before, after) => {
        const untouched = structuredClone(before)
        expect(patch(table, before, diff(table, before, after))).toEqual(after)
        expect(before).toEqual(untouched)
      }),
    )
  })

  it('reuses the parts that did not change', () => {
    const before = {
      ...table.empty,
      rows: [
        { ...row.empty, name: 'a' },
        { ...row.empty, name: 'b' },
      ],
    }
    const next = structuredClone(before)
    next.rows[1].score = 5
    const after = patch(table, before, diff(table, before, next))
    expect(after.rows[0]).toBe(before.rows[0])
    expect(after.rows[1].ids).toBe(before.rows[1].ids)
    expect(after.rows[1].score).toBe(5)
  })

  it('refuses a value that it could not read back', () => {
    expect(() => pack(counter, 1.5)).toThrow('not a whole number')
    expect(() => pack(counter, NaN)).toThrow('not a whole number')
    expect(() => pack(identifier, -1)).toThrow('not an id')
    expect(() => pack(orNull(counter), -1)).toThrow('negative')
    expect(() => pack(oneOf(['a']), 'b')).toThrow('not an option')
  })

  it('refuses every shortened copy of a value', () => {
    fc.assert(
      fc.property(anyTable, fc.nat(), (value, cut) => {
        const whole = pack(table, value)
        expect(() =>
          unpack(table, whole.subarray(0, cut % whole.length)),
        ).toThrow(DamagedDataError)
      }),
    )
  })

  it('reads junk as a valid match or refuses it, and never builds more than it was given', () => {
    const junk = fc.array(fc.oneof(fc.nat(8), fc.nat(255)), {
      maxLength: 200,
      size: 'max',
    })
    fc.assert(
      fc.property(junk, (bytes) => {
        let state
        try {
          state = unpack(matchShape, Uint8Array.from(bytes))
        } catch (error) {
          return error instanceof DamagedDataError
        }
        return (
          state.series.games.length <= bytes.length &&
          Number.isSafeInteger(state.seq)
        )
      }),
      { numRuns: 5000 },
    )
  })
})
