import fc from 'fast-check'
import { firstRows } from './firstRows'

const rowsOf = (groups) =>
  groups.flatMap(({ name, standings }) => standings.map((row) => [name, row]))

test('the first rows keep their tables and their order, and no table is left empty', () => {
  const groups = fc.array(
    fc.record({
      name: fc.string(),
      standings: fc.array(fc.nat(), { minLength: 1 }),
    }),
  )
  fc.assert(
    fc.property(groups, fc.nat(60), (all, rows) => {
      const shown = firstRows(all, rows)
      expect(rowsOf(shown)).toEqual(rowsOf(all).slice(0, rows))
      expect(shown.filter(({ standings }) => standings.length === 0)).toEqual(
        [],
      )
    }),
    { seed: 1 },
  )
})
