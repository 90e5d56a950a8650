import { aSeries } from '../../test/matches'
import { orderLiveMatches } from './liveOrder'

const live = (id, viewers, tier = 'professional') => ({
  viewers,
  series: aSeries({ id, league: { id: `league-${id}`, tier } }),
})
const idsOf = (rows) => rows.map(({ series }) => series.id)

test('followed matches lead, the rest go by viewers, and other amateur lobbies are set apart', () => {
  const matches = [
    live('small', 10),
    live('pub', 900, 'amateur'),
    live('big', 500),
    live('friends', 1, 'amateur'),
  ]
  const { main, amateur } = orderLiveMatches(
    matches,
    (type, id) => type === 'league' && id === 'league-friends',
  )
  expect(idsOf(main)).toEqual(['friends', 'big', 'small'])
  expect(idsOf(amateur)).toEqual(['pub'])
})
