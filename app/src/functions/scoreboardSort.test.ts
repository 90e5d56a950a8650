import { playerKey } from '@lmt/core/game/playerKey'
import fc from 'fast-check'
import { aPlayer } from '../../test/matches'
import { BY_TEAM, sortAfterTap, sortPlayers, STATS } from './scoreboardSort'

test('a column sorts highest first, and a second tap reverses it', () => {
  const first = sortAfterTap(BY_TEAM, 'kills')
  const second = sortAfterTap(first, 'kills')
  expect([first.order, second.order]).toEqual(['desc', 'asc'])
  expect(sortAfterTap(second, 'deaths')).toEqual({
    column: 'deaths',
    order: 'desc',
  })
})

test('ties fall to side and then slot, in both directions and from any starting order', () => {
  const lineUp = [...Array(10).keys()]
  const anyValues = fc.array(fc.nat(2), { minLength: 10, maxLength: 10 })
  fc.assert(
    fc.property(
      anyValues,
      fc.shuffledSubarray(lineUp),
      fc.constantFrom(...STATS),
      fc.constantFrom('asc', 'desc'),
      (values, indexes, column, order) => {
        const sign = order === 'asc' ? 1 : -1
        const expected = [...indexes].sort(
          (a, b) => sign * (values[a] - values[b]) || a - b,
        )
        const players = indexes.map((index) =>
          aPlayer(index, { [column]: values[index] }),
        )
        expect(sortPlayers(players, { column, order }).map(playerKey)).toEqual(
          expected.map((index) => playerKey(aPlayer(index))),
        )
      },
    ),
    { seed: 1 },
  )
})
