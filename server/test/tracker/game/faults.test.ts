import { BUILDING_KEYS } from '@lmt/core/game/buildings'
import { gameHeaderView } from '@lmt/core/views/match'
import { SIDES } from '@lmt/core/model/series'
import { describe, expect, test } from 'vitest'
import { advanceGame } from '../../../src/tracker/game/advance'
import {
  frameOf,
  gameFrom,
  GameScript,
  slotsOf,
  zeroed,
} from '../../support/gameScript'
import { track } from '../../support/replay'

const midGame = () =>
  gameFrom(590, (s) => (s.hero(1).netWorth = 8000))
    .at(595, (s) => s.kill(1, 6).raze('dire_top_t1'))
    .until(655)
const goOn = (script: GameScript) =>
  script
    .at(665, (s) => (s.hero(1).lastHits += 1))
    .at(670, (s) => s.kill(2, 7))
    .until(730)
const noMasks = (s: GameScript) =>
  SIDES.forEach((side) => (s.board[side].standing = []))
const noFigures = (s: GameScript) =>
  SIDES.forEach(
    (side) => (s.board[side].players = s.board[side].players.map(zeroed)),
  )

describe('case 11: after one junk frame, the game is as if it had never come', () => {
  test.each<[string, number, (script: GameScript) => unknown]>([
    ['all zeros', 0, (s) => [noMasks(s), noFigures(s)]],
    ['masks of 0', 660, noMasks],
    ["one side's masks of 0", 660, (s) => (s.board.dire.standing = [])],
    [
      'barracks masks of 0',
      660,
      (s) =>
        (s.board.dire.standing = s.board.dire.standing.filter((key) =>
          /_t\d/.test(key),
        )),
    ],
    ['zeroed players', 660, noFigures],
    [
      'one zeroed player',
      660,
      (s) => (s.board.radiant.players[0] = zeroed(s.hero(1))),
    ],
    ['a side without players', 660, (s) => (s.board.radiant.players = [])],
    ['a clock of 0', 0, (s) => (s.hero(1).lastHits += 1)],
    ['a clock far behind', 100, (s) => (s.hero(1).lastHits += 1)],
    ['a clock far ahead', 50_001, () => null],
    ['99 deaths', 660, (s) => (s.hero(3).deaths = 99)],
    ['a death that is then denied', 660, (s) => s.kill(8, 3)],
    ['a death forgotten', 660, (s) => (s.hero(6).deaths = 0)],
    ['a tower that then stands again', 660, (s) => s.raze('radiant_mid_t1')],
    [
      'a fallen tower standing',
      660,
      (s) => s.board.dire.standing.push('dire_top_t1'),
    ],
  ])('%s', (_, clockSec, edit) => {
    const { detail } = goOn(midGame().junk(clockSec, edit)).game
    const clean = goOn(midGame()).game.detail
    const timeless = ({ events, fallenBuildings, players }: typeof detail) => ({
      events: events.map(({ atSec, ...event }) => event),
      fallenBuildings,
      deaths: players.map(({ deaths }) => deaths),
    })
    expect(timeless(detail)).toEqual(timeless(clean))
    expect(clean.graph).toEqual(expect.arrayContaining(detail.graph))
    expect(detail.graph.at(-1)?.minute).toBe(12)
  })

  test('a frame that zeroes only experience leaves no dip in the graph', () => {
    const ahead = () =>
      gameFrom(590, (s) =>
        Object.assign(s.hero(1), { level: 9, xpm: 900 }),
      ).until(655)
    const script = ahead().junk(660, (s) => (s.hero(1).xpm = 0))
    expect(script.until(730).game.detail.graph).toEqual(
      ahead().until(730).game.detail.graph,
    )
  })

  test('a frame that zeroes only K/D/A adds no kills to a game joined midway', () => {
    const script = gameFrom(600, (s) => (s.kill(1, 6).board.radiant.kills = 1))
      .at(605)
      .junk(610, (s) => {
        s.hero(1).kills = 0
        s.hero(6).deaths = 0
      })
      .until(630)
    expect(script.log()).toEqual([])
  })

  test('a mask of 0 after an outage fells no towers around whole barracks', () => {
    const script = gameFrom(600).junk(800, (s) =>
      s.raze(...BUILDING_KEYS.filter((key) => /^dire.*\d$/.test(key))),
    )
    expect(script.game.detail.fallenBuildings).toEqual([])
  })

  test('an event is taken back also when the frame that denies it is late', () => {
    const script = gameFrom(600)
      .junk(605, (s) => s.raze('dire_mid_t1'))
      .at(800)
    expect(script.log()).toEqual([])
  })

  test('a side that comes zeroed keeps its kills', () => {
    const script = gameFrom(600, (s) => (s.board.dire.kills = 7)).junk(
      605,
      ({ board: { dire } }) =>
        Object.assign(dire, { kills: 0, players: dire.players.map(zeroed) }),
    )
    expect(script.game.header).toMatchObject({ clockSec: 605, killsDire: 7 })
  })

  test('a running game is not taken up from masks of 0', () => {
    expect(() => gameFrom(600, noMasks).game).toThrow('believed none')
  })
})

test('case 12: an older frame is ignored', () => {
  const script = midGame()
  const context = { now: 0, number: 1, proNames: new Map() }
  for (const frame of [
    script.frames[0]!,
    script.frames.at(-2)!,
    frameOf(null),
    new GameScript().drafting().frames[0]!,
  ])
    expect(advanceGame(script.game, frame, context)).toBeNull()
})

test('case 14: frames 1, 2, a restart, then frames 2, 3 log each event once', () => {
  const script = gameFrom(600)
    .at(
      605,
      (s) => (s.kill(1, 6).raze('dire_mid_t1').hero(1).items = slotsOf(1)),
    )
    .at(610, (s) => s.kill(7, 2))
  const [first, second, third] = script.frames
  expect(track([first!, second!, second!, third!]).detail).toEqual(
    script.game.detail,
  )
  expect(script.log()).toHaveLength(4)
})

test('case 15: a clock that stands still for 90 s is Paused, and repeats no minute', () => {
  const script = gameFrom(595).at(600)
  const isPaused = () => gameHeaderView('match', script.game.header).paused
  script.at(600).at(600)
  expect(isPaused()).toBe(false)
  for (let poll = 0; poll < 16; poll++) script.at(600)
  expect(isPaused()).toBe(true)
  script.at(605)
  expect(isPaused()).toBe(false)
  expect(script.game.detail.graph.map(({ minute }) => minute)).toEqual([10])
})

test('the wait before the horn is no pause', () => {
  expect(gameFrom(0).at(0).at(0).at(0).game.header).toMatchObject({
    status: 'live',
    stillDeliveries: 0,
  })
})

test("a wrong hero in one frame does not wipe a player's history", () => {
  const script = gameFrom(600)
    .at(605, (s) => (s.hero(1).items = slotsOf(1)))
    .junk(610, (s) => (s.hero(1).heroId = 99))
    .at(615)
  expect(script.log()).toMatchObject([
    { type: 'purchase', heroId: 1, atSec: 605 },
  ])
})

test('a game can be joined after both sides have lost their barracks', () => {
  const script = gameFrom(4000, (s) =>
    s.raze(...BUILDING_KEYS.filter((key) => !key.endsWith('t4'))),
  )
  expect(script.game.detail.fallenBuildings).toHaveLength(30)
})
