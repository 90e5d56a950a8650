import { aHeader, aSeries } from '../../../test/matches'
import { scoreLine } from './scoreLine'

test.each([
  ['a', 'live', 'AW 3 : 7 CF'],
  ['b', 'live', 'CF 3 : 7 AW'],
  ['b', 'finished', 'CF 0 – 1 AW'],
])(
  'with team %s as Radiant, a %s game reads %s',
  (radiantTeamId, status, line) => {
    const games = [aHeader({ radiantTeamId, status })]
    expect(scoreLine(aSeries({ scoreA: 1, scoreB: 0, games }))).toBe(line)
  },
)
