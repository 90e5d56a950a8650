// Small hand-made matches for tests of the app.
import { EMPTY_MATCH, revise } from '@lmt/core/feed/fold'
import { gameShape, seriesShape } from '@lmt/core/feed/format'
import range from 'lodash/range'

export const START = Date.UTC(2027, 0, 6, 12)

const team = (id, name, tag) => ({ id, name, tag, logoUrl: null, region: '' })

export const aPlayer = (index, fields = {}) => ({
  accountId: String(index),
  name: `Player ${index}`,
  side: index < 5 ? 'radiant' : 'dire',
  slot: index % 5,
  heroId: index + 1,
  level: 10,
  kills: 0,
  deaths: 0,
  assists: 0,
  lastHits: 50,
  denies: 5,
  gold: 100,
  netWorth: 5000 + 100 * index,
  gpm: 400,
  xpm: 500,
  x: 100 + 30 * index,
  y: 250,
  respawnSec: 0,
  ultimate: 'ready',
  ultimateCooldownSec: 0,
  boughtBackAtSec: null,
  items: [1, 0, 0, 0, 0, 0],
  purchases: [{ itemId: 1, atSec: 540 }],
  skills: [],
  kdaMarks: [],
  netWorthByMinute: [],
  ...fields,
})

export const aHeader = (fields = {}) => ({
  id: '1',
  number: 1,
  status: 'live',
  clockSec: 600,
  radiantTeamId: 'a',
  killsRadiant: 3,
  killsDire: 7,
  netWorthLead: -2500,
  spectators: 0,
  winner: null,
  stillDeliveries: 0,
  startedAt: START,
  endedAt: null,
  updatedAt: START,
  ...fields,
})

export const aSeries = (fields = {}) => ({
  ...seriesShape.empty,
  id: 'm1',
  status: 'live',
  bestOf: 3,
  scheduledAt: START,
  games: [aHeader()],
  league: {
    ...seriesShape.empty.league,
    id: 'l1',
    name: 'Harbor League',
    tier: 'professional',
  },
  teamA: team('a', 'Abyss Wardens', 'AW'),
  teamB: team('b', 'Copper Foxes', 'CF'),
  ...fields,
})

export const aGame = (fields = {}) => ({
  ...gameShape.empty,
  id: '1',
  mapVersion: '7.42',
  players: range(10).map((index) => aPlayer(index)),
  ...fields,
})

/** One revision for each clock reading, 5 s apart. */
export function revisionsAt(clocks) {
  let state = EMPTY_MATCH
  return clocks.map((clockSec, index) => {
    const now = START + 5000 * index
    const revision = revise(
      state,
      {
        series: aSeries({ games: [aHeader({ clockSec, updatedAt: now })] }),
        game: null,
      },
      now,
    )
    state = revision.state
    return revision
  })
}
