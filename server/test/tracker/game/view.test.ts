import { gameViewSchema } from '@lmt/core/api/game'
import { gameView } from '@lmt/core/views/game'
import { expect, test } from 'vitest'
import { gameFrom, GameScript, slotsOf } from '../../support/gameScript'

const viewOf = ({ game }: GameScript) =>
  gameViewSchema.parse(gameView({ id: 'match' }, game.header, game.detail))

test('the last graph point is the state now, at the minute rounded up', () => {
  const script = gameFrom(600).at(610, (s) => {
    for (const player of s.lines)
      player.netWorth = player.heroId <= 5 ? 8000 : 7100
    s.hero(6).xpm += 60
  })
  expect(viewOf(script).graph).toEqual([
    { gameId: '77', minute: 10, netWorthDiff: 0, xpDiff: 0 },
    { gameId: '77', minute: 11, netWorthDiff: 4500, xpDiff: -610 },
  ])
})

test('the log is newest first, in words, and its ids hold as it grows', () => {
  const script = gameFrom(600)
    .at(605, (s) => (s.hero(1).items = slotsOf(1)))
    .at(610, (s) => s.kill(1, 6))
  const before = viewOf(script).log
  const { log, players } = viewOf(
    script
      .at(615, (s) => s.raze('dire_mid_t1'))
      .at(620, (s) => s.kill(null, 2)),
  )
  expect(log.map(({ text }) => text)).toEqual([
    'Axe died',
    "Dire's middle tier 1 tower fell",
    'Anti-Mage killed Drow Ranger',
    'Anti-Mage bought Blink Dagger',
  ])
  expect(log.slice(2)).toEqual(before)
  expect(log[0]?.heroId).toBeUndefined()
  expect(players[0]?.items).toEqual([
    { itemId: 1, boughtAtSec: 605 },
    null,
    null,
    null,
    null,
    null,
  ])
})

test('case 17: hero 0 has no dot, and an unknown hero goes by its id', () => {
  const script = gameFrom(600, (s) => {
    s.hero(1).heroId = 999
    s.hero(2).heroId = 0
  }).at(605, (s) => s.kill(999, 6))
  const { positions, log } = viewOf(script)
  expect(positions.map(({ heroId }) => heroId)).toEqual([
    999, 3, 4, 5, 6, 7, 8, 9, 10,
  ])
  expect(log[0]?.text).toBe('Hero 999 killed Drow Ranger')
})

test('a game with only a result has no stats', () => {
  const view = gameViewSchema.parse(
    gameView({ id: 'match' }, gameFrom(600).game.header, null),
  )
  expect(view).toMatchObject({
    mapVersion: null,
    players: [],
    buildings: [],
    log: [],
    graph: [],
  })
})
