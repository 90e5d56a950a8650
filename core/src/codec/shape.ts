import { createDecoder, type Decoder } from 'lib0/decoding'
import { createEncoder, toUint8Array, type Encoder } from 'lib0/encoding'

/**
 * How values of one type are written as differences. Every shape keeps two invariants:
 * 1. Reading what `write(before, after)` wrote, on top of `before`, gives `after`.
 * 2. Reading changes nothing in `before`, and reuses each part of it that stayed the same.
 */
export interface Shape<T> {
  empty: T
  same(a: T, b: T): boolean
  write(out: Encoder, before: T, after: T): void
  read(input: Decoder, before: T): T
}

export class DamagedDataError extends Error {
  constructor(reason: string, options?: ErrorOptions) {
    super(`Damaged data: ${reason}`, options)
  }
}

export function diff<T>(shape: Shape<T>, before: T, after: T): Uint8Array {
  const out = createEncoder()
  shape.write(out, before, after)
  return toUint8Array(out)
}

export function patch<T>(shape: Shape<T>, before: T, bytes: Uint8Array): T {
  const input = createDecoder(bytes)
  try {
    const after = shape.read(input, before)
    if (input.pos === bytes.length) return after
  } catch (cause) {
    throw new DamagedDataError((cause as Error).message, { cause })
  }
  throw new DamagedDataError(`${input.pos} of ${bytes.length} bytes were used`)
}

/** A whole value is its difference from the empty one. */
export const pack = <T>(shape: Shape<T>, value: T): Uint8Array =>
  diff(shape, shape.empty, value)

export const unpack = <T>(shape: Shape<T>, bytes: Uint8Array): T =>
  patch(shape, shape.empty, bytes)
