import { readVarUint } from 'lib0/decoding'
import { writeVarUint } from 'lib0/encoding'
import { flag } from './scalars'
import type { Shape } from './shape'

/**
 * A bit for each field that changed, then those fields. Seven bits fit a byte, so list the
 * busiest fields first. Fields may only ever be added at the end, and up to 31 fit.
 */
export function record<T extends object>(fields: {
  [K in keyof T]-?: Shape<T[K]>
}): Shape<T> {
  const entries = Object.entries(fields) as [keyof T, Shape<T[keyof T]>][]
  return {
    empty: Object.fromEntries(
      entries.map(([name, shape]) => [name, shape.empty]),
    ) as T,
    same: (a, b) =>
      a === b || entries.every(([name, shape]) => shape.same(a[name], b[name])),
    write(out, before, after) {
      let changed = 0
      entries.forEach(([name, shape], bit) => {
        if (!shape.same(before[name], after[name])) changed |= 1 << bit
      })
      writeVarUint(out, changed)
      entries.forEach(([name, shape], bit) => {
        if (changed & (1 << bit)) shape.write(out, before[name], after[name])
      })
    },
    read(input, before) {
      const changed = readVarUint(input)
      if (changed === 0) return before
      if (changed >= 2 ** entries.length) throw new RangeError('unknown field')
      const after = { ...before }
      entries.forEach(([name, shape], bit) => {
        if (changed & (1 << bit)) after[name] = shape.read(input, before[name])
      })
      return after
    },
  }
}

export function optional<T>(shape: Shape<T>): Shape<T | null> {
  return {
    empty: null,
    same: (a, b) => (a === null || b === null ? a === b : shape.same(a, b)),
    write(out, before, after) {
      flag.write(out, false, after !== null)
      if (after !== null) shape.write(out, before ?? shape.empty, after)
    },
    read: (input, before) =>
      flag.read(input, false) ? shape.read(input, before ?? shape.empty) : null,
  }
}
