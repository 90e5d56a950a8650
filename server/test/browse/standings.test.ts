import fc from 'fast-check'
import sumBy from 'lodash/sumBy'
import { expect, test } from 'vitest'
import { standingsGroups } from '../../src/browse/standings'
import { series } from './support/rows'

const played = (a, b, scoreA, scoreB, more = {}) =>
  series(a, b, {
    scoreA,
    scoreB,
    stage: 'Group A',
    stageHasTable: true,
    ...more,
  })

const records = (matches) =>
  standingsGroups(matches)[0].standings.map(
    ({ team, wins, losses, draws }) =>
      `${team.name} ${wins}-${losses}-${draws}`,
  )

test('case 3: a Bo2 at 1-1 is a draw, and a live Bo3 at 1-1 counts for nothing', () => {
  expect(
    records([
      played('Ants', 'Bees', 1, 1, { bestOf: 2 }),
      played('Cats', 'Dogs', 1, 1, { status: 'live' }),
    ]),
  ).toEqual(['Ants 0-0-1', 'Bees 0-0-1', 'Cats 0-0-0', 'Dogs 0-0-0'])
})

test('a series that closed with no result is no draw', () => {
  expect(records([played('Ants', 'Bees', 0, 0)])).toEqual([
    'Ants 0-0-0',
    'Bees 0-0-0',
  ])
})

test('level teams are ordered by losses, then by game difference', () => {
  expect(
    records([
      played('Ants', 'Dogs', 2, 0),
      played('Bees', 'Ants', 2, 1),
      played('Dogs', 'Cats', 0, 2),
    ]),
  ).toEqual(['Cats 1-0-0', 'Bees 1-0-0', 'Ants 1-1-0', 'Dogs 0-2-0'])
})

test('only stages with a table and a named team get one, in the order of their names', () => {
  const groups = standingsGroups([
    played('Ants', 'Bees', 2, 0, { stage: 'Group 10' }),
    played('Cats', null, 0, 0, { stage: 'Group 2', status: 'scheduled' }),
    played(null, null, 0, 0, { stage: 'Group 3', status: 'scheduled' }),
    played('Ants', 'Cats', 0, 0, { stage: 'Group 4', status: 'cancelled' }),
    played('Ants', 'Cats', 2, 0, { stage: 'Final', stageHasTable: false }),
  ])
  expect(groups.map(({ name }) => name)).toEqual(['Group 2', 'Group 10'])
})

test('wins equal losses, and the order of the matches changes nothing', () => {
  const result = fc.tuple(
    fc.shuffledSubarray(['Ants', 'Bees', 'Cats', 'Dogs'], {
      minLength: 2,
      maxLength: 2,
    }),
    fc.constantFrom([2, 0], [1, 1], [0, 2], [2, 1]),
  )
  fc.assert(
    fc.property(fc.array(result, { minLength: 1 }), (results) => {
      const matches = results.map(([teams, score]) =>
        played(...teams, ...score),
      )
      const [{ standings }] = standingsGroups(matches)
      expect(sumBy(standings, 'wins')).toBe(sumBy(standings, 'losses'))
      expect(sumBy(standings, (row) => row.wins + row.losses + row.draws)).toBe(
        2 * matches.length,
      )
      expect(records(matches.toReversed())).toEqual(records(matches))
    }),
  )
})
