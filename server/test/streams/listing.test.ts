import { expect, test } from 'vitest'
import { listCasts, MOST_LEAGUE_CASTS } from '../../src/streams/detect/listing'
import { pairing, stream } from './fixtures'

const first = pairing('first', { name: 'Otter' }, { name: 'Heron' })
const second = pairing('second', { name: 'Lynx' }, { name: 'Vole' })

const list = (matches, streams, before = new Map()) =>
  listCasts({ matches, streams, before, mediaOf: () => 'none' })
const channels = (casts) => casts.get('first')?.map(({ channel }) => channel)

test('case 22: a title with the league and one pairing is only a league cast of the other', () => {
  const casts = list([first, second], [stream('Harbour Cup: Otter v Heron')])
  expect(casts.get('first')).toMatchObject([{ matchedBy: 'teams' }])
  expect(casts.get('second')).toMatchObject([{ matchedBy: 'league' }])
})

test('casts keep their places as viewers come and go', () => {
  const sweep = (a, b) => [
    stream('Harbour Cup', { channel: 'studio', viewers: 999 }),
    stream('Otter v Heron', { channel: 'a', viewers: a }),
    stream('Otter v Heron', { channel: 'b', viewers: b }),
  ]
  const before = list([first], sweep(1, 2))
  expect(channels(before)).toEqual(['b', 'a', 'studio'])
  expect(channels(list([first], sweep(50, 2), before))).toEqual(
    channels(before),
  )
})

test('league casts are capped, and a newcomer pushes none out', () => {
  const crowd = Array.from({ length: 60 }, (_, n) =>
    stream('Harbour Cup', { channel: `c${n}`, viewers: n }),
  )
  const before = list([first], crowd)
  expect(channels(before)).toHaveLength(MOST_LEAGUE_CASTS)
  expect(channels(before)[0]).toBe('c59')
  const star = stream('Harbour Cup', { channel: 'star', viewers: 9000 })
  expect(list([first], [star, ...crowd], before)).toEqual(before)
})

test('a cast of a finished match stays until it goes offline, whatever its title', () => {
  const before = list([first], [stream('Otter v Heron')])
  const movedOn = [stream('Next up: Lynx v Vole')]
  const finished = { ...first, status: 'finished' }
  expect(channels(list([finished], movedOn, before))).toEqual(['caster'])
  expect(channels(list([finished], [], before))).toBeUndefined()
  expect(channels(list([first], movedOn, before))).toBeUndefined()
})
