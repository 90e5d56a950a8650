// Bytes that format 1 wrote, each with what it means. Users hold the like, so never change the fixtures.
// A later format may add fields, which is why these match in part.
import { readFileSync } from 'node:fs'
import { expect, it } from 'vitest'
import { EMPTY_MATCH, fold } from '../src/feed/fold'
import { matchShape } from '../src/feed/format'
import { castsShape, decodeMessage } from '../src/feed/messages'

const fixture = (name) =>
  readFileSync(new URL(`format1/${name}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .map(({ base64, value }) => ({
      bytes: new Uint8Array(Buffer.from(base64, 'base64')),
      value,
    }))

it('folds the revisions of format 1, which use its every field and option', () => {
  let state = EMPTY_MATCH
  for (const { bytes, value } of fixture('revisions')) {
    state = fold(state, bytes)
    expect(state).toMatchObject(value)
  }
  expect(state.series.status).toBe('finished')
})

it.each([
  ['checkpoint', matchShape],
  ['casts', castsShape],
])('reads the %s that format 1 stored', (name, shape) => {
  const [{ bytes, value }] = fixture(name)
  expect(decodeMessage(shape, bytes)).toMatchObject(value)
})
