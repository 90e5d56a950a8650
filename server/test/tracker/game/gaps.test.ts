import { expect, test } from 'vitest'
import { advanceGame } from '../../../src/tracker/game/advance'
import { gameFrom, GameScript, slotsOf } from '../../support/gameScript'

function eventful(script: GameScript) {
  script.kill(1, 6).kill(2, 7).kill(1, 8).raze('dire_mid_t1')
  script.board.roshanSec = 300
  script.hero(1).items = slotsOf(1)
}

test.each([
  ['joined midway', () => new GameScript()],
  ['last seen in its draft', () => new GameScript().drafting()],
])('a game %s has its figures and no history', (_, start) => {
  const script = start().at(1210, eventful).at(1215)
  expect(script.log()).toEqual([])
  expect(script.game.detail).toMatchObject({
    graph: [],
    fallenBuildings: ['dire_mid_t1'],
  })
  expect(script.player(1)).toMatchObject({
    kills: 2,
    kdaMarks: [],
    purchases: [{ itemId: 1, atSec: null }],
  })
})

test('an outage invents no time, killer or fight, and leaves a gap in the graph', () => {
  const script = gameFrom(595)
    .at(600)
    .at(790, eventful)
    .at(795, (s) => s.kill(1, 9).kill(1, 10))
    .until(840)
  const missed = { earliestSec: 600, atSec: 790, heroId: null }
  expect(script.log()).toMatchObject([
    { type: 'kill', ...missed },
    { type: 'kill', ...missed },
    { type: 'kill', ...missed },
    { type: 'building', ...missed },
    { type: 'roshan', ...missed },
    { type: 'kill', earliestSec: null },
    { type: 'kill', earliestSec: null },
  ])
  expect(script.player(6).kdaMarks).toEqual([])
  expect(script.game.detail.graph.map(({ minute }) => minute)).toEqual([10, 14])
})

test('builds and graphs go on across a short outage', () => {
  const script = gameFrom(590).at(670, (s) => {
    s.hero(1).items = slotsOf(1)
    s.hero(1).netWorth += 800
    s.hero(1).abilities = [{ abilityId: 5003, level: 1 }]
  })
  expect(script.log()).toMatchObject([{ type: 'purchase', atSec: 670 }])
  expect(script.player(1).skills).toEqual([{ abilityId: 5003, level: 10 }])
  expect(script.game.detail.graph).toMatchObject([
    { minute: 10, netWorthDiff: 100 },
    { minute: 11, netWorthDiff: 700 },
  ])
})

test('a graph point is the state at the whole minute', () => {
  const script = gameFrom(598).at(603, (s) => (s.hero(1).netWorth += 500))
  expect(script.game.detail.graph).toEqual([
    { minute: 10, netWorthDiff: 200, xpDiff: 0 },
  ])
  expect(script.player(1).netWorthByMinute).toEqual([
    { minute: 10, netWorth: 5200 },
  ])
})

test('nine players are tracked, and a tenth who turns up brings no events', () => {
  const script = new GameScript()
  const [late] = script.board.dire.players.splice(1, 1)
  script.at(600).at(605, (s) => s.kill(1, 8))
  expect(script.game.detail.players.map(({ heroId }) => heroId)).toEqual([
    1, 2, 3, 4, 5, 6, 8, 9, 10,
  ])
  script.at(610, (s) =>
    s.board.dire.players.push({ ...late!, deaths: 1, items: slotsOf(1) }),
  )
  expect(script.log()).toMatchObject([{ victimHeroId: 8 }])
  expect(script.game.detail.players[6]?.heroId).toBe(7)
})

test('a pro name outranks the Steam name, and the map version stays that of first sight', () => {
  const [first, second] = gameFrom(600).at(605).frames
  const context = {
    now: Date.UTC(2026, 10, 18),
    number: 2,
    proNames: new Map([['101', 'Ace']]),
  }
  const game = advanceGame(advanceGame(null, first!, context), second!, {
    ...context,
    now: Date.UTC(2026, 10, 19),
  })
  expect(game?.detail.players.slice(0, 2).map(({ name }) => name)).toEqual([
    'Ace',
    'player 2',
  ])
  expect(game).toMatchObject({
    detail: { mapVersion: '7.41' },
    header: { number: 2, startedAt: context.now },
  })
})
