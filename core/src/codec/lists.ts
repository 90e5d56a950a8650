import { readVarUint, type Decoder } from 'lib0/decoding'
import { writeVarUint } from 'lib0/encoding'
import type { Shape } from './shape'

const sameItems =
  <T>(item: Shape<T>) =>
  (a: T[], b: T[]): boolean =>
    a === b ||
    (a.length === b.length &&
      a.every((value, index) => item.same(value, b[index] as T)))

/** Each new item takes at least a byte, which bounds what damaged data can make us allocate. */
function readLength(input: Decoder, known: number): number {
  const length = readVarUint(input)
  if (length - known > input.arr.length - input.pos)
    throw new RangeError('list too long')
  return length
}

/**
 * Items that keep their places: the length, each changed item after its distance from the last,
 * a 0, then the new items. A new item is written against the one before it, as neighbours are alike.
 */
export function list<T>(item: Shape<T>): Shape<T[]> {
  return {
    empty: [],
    same: sameItems(item),
    write(out, before, after) {
      writeVarUint(out, after.length)
      const kept = Math.min(before.length, after.length)
      for (let index = 0, last = -1; index < kept; index++) {
        if (item.same(before[index] as T, after[index] as T)) continue
        writeVarUint(out, index - last)
        item.write(out, before[index] as T, after[index] as T)
        last = index
      }
      if (kept > 0) writeVarUint(out, 0)
      for (let index = kept; index < after.length; index++) {
        item.write(out, after[index - 1] ?? item.empty, after[index] as T)
      }
    },
    read(input, before) {
      const length = readLength(input, before.length)
      const after = before.slice(0, length)
      for (
        let index = -1, gap;
        after.length > 0 && (gap = readVarUint(input)) > 0;
      ) {
        index += gap
        if (index >= after.length) throw new RangeError(`no item ${index}`)
        after[index] = item.read(input, after[index] as T)
      }
      while (after.length < length)
        after.push(item.read(input, after.at(-1) ?? item.empty))
      return after
    },
  }
}

/** Items that come, go and change places: each is written against its old self, found by key. */
export function keyedList<T>(
  item: Shape<T>,
  keyOf: (value: T) => string,
): Shape<T[]> {
  return {
    empty: [],
    same: sameItems(item),
    write(out, before, after) {
      const places = new Map(
        before.map((value, index) => [keyOf(value), index + 1]),
      )
      writeVarUint(out, after.length)
      for (const value of after) {
        const place = places.get(keyOf(value)) ?? 0
        writeVarUint(out, place)
        item.write(out, before[place - 1] ?? item.empty, value)
      }
    },
    read: (input, before) =>
      Array.from({ length: readLength(input, 0) }, () =>
        item.read(input, before[readVarUint(input) - 1] ?? item.empty),
      ),
  }
}
