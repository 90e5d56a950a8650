import {
  readVarInt,
  readVarString,
  readVarUint,
  readVarUint8Array,
} from 'lib0/decoding'
import {
  writeVarInt,
  writeVarString,
  writeVarUint,
  writeVarUint8Array,
} from 'lib0/encoding'
import type { Shape } from './shape'

const identical = <T>(a: T, b: T): boolean => a === b

function wholeNumber(value: number): number {
  if (!Number.isSafeInteger(value))
    throw new RangeError(`${value} is not a whole number`)
  return value
}

/** A figure that moves in small steps: only the step is written. */
export const counter: Shape<number> = {
  empty: 0,
  same: identical,
  write: (out, before, after) => writeVarInt(out, wholeNumber(after - before)),
  read: (input, before) => wholeNumber(before + readVarInt(input)),
}

/** A number that names something, so that it bears no relation to the one before. */
export const identifier: Shape<number> = {
  empty: 0,
  same: identical,
  write(out, _before, after) {
    if (after < 0) throw new RangeError(`${after} is not an id`)
    writeVarUint(out, wholeNumber(after))
  },
  read: (input) => wholeNumber(readVarUint(input)),
}

export const text: Shape<string> = {
  empty: '',
  same: identical,
  write: (out, _before, after) => writeVarString(out, after),
  read: readVarString,
}

export const bytes: Shape<Uint8Array> = {
  empty: new Uint8Array(),
  same: (a, b) =>
    a.length === b.length && a.every((byte, index) => byte === b[index]),
  write: (out, _before, after) => writeVarUint8Array(out, after),
  read: readVarUint8Array,
}

/** Written as an index, so options may only ever be added at the end. */
export function oneOf<const T>(options: readonly T[]): Shape<T> {
  return {
    empty: options[0] as T,
    same: identical,
    write(out, _before, after) {
      const index = options.indexOf(after)
      if (index < 0) throw new RangeError(`${String(after)} is not an option`)
      writeVarUint(out, index)
    },
    read(input) {
      const index = readVarUint(input)
      if (index >= options.length) throw new RangeError(`no option ${index}`)
      return options[index] as T
    },
  }
}

export const flag: Shape<boolean> = oneOf([false, true])

/** A value of a shape that is never negative, or null: null costs no byte of its own. */
export function orNull(shape: Shape<number>): Shape<number | null> {
  const shifted = (value: number | null): number =>
    value === null ? 0 : value + 1
  return {
    empty: null,
    same: identical,
    write(out, before, after) {
      if (after !== null && after < 0)
        throw new RangeError(`${after} is negative`)
      shape.write(out, shifted(before), shifted(after))
    },
    read(input, before) {
      const value = shape.read(input, shifted(before))
      return value === 0 ? null : value - 1
    },
  }
}
