import { describe, expect, test } from 'vitest'
import { gameFrom } from '../../support/gameScript'

describe('kills', () => {
  test('one killer is named for all of the deaths, each timed by its respawn timer', () => {
    const script = gameFrom(600).at(605, (s) => s.kill(1, 6).kill(1, 7, 31))
    expect(script.log()).toMatchObject([
      { type: 'kill', atSec: 602, side: 'radiant', heroId: 1, victimHeroId: 7 },
      { type: 'kill', atSec: 605, side: 'radiant', heroId: 1, victimHeroId: 6 },
    ])
    expect(script.player(1).kdaMarks).toEqual([
      { kind: 'kill', atSec: 602 },
      { kind: 'kill', atSec: 605 },
    ])
    expect(script.player(7).kdaMarks).toEqual([{ kind: 'death', atSec: 602 }])
  })

  test('a timer that fits no moment of the poll gives the time of the frame', () => {
    expect(
      gameFrom(600)
        .at(605, (s) => s.kill(1, 6, 20))
        .log(),
    ).toMatchObject([{ atSec: 605 }])
  })

  test.each([
    ['two killers', [1, 2]],
    ['a killer and a tower', [1, null]],
    ['creeps alone', [null, null]],
  ] as const)('no killer is named with %s', (_, [first, second]) => {
    const log = gameFrom(600)
      .at(605, (s) => s.kill(first, 6).kill(second, 7))
      .log()
    expect(log.map(({ heroId }) => heroId)).toEqual([null, null])
  })

  test('a trade names both killers', () => {
    const log = gameFrom(600)
      .at(605, (s) => s.kill(1, 6).kill(7, 2))
      .log()
    expect(log).toMatchObject([
      { heroId: 1, victimHeroId: 6 },
      { heroId: 7, victimHeroId: 2 },
    ])
  })

  test('a death before the horn is at 0', () => {
    expect(
      gameFrom(0)
        .at(0, (s) => s.kill(1, 6, 10))
        .log(),
    ).toMatchObject([{ type: 'kill', atSec: 0 }])
  })
})

describe('buybacks', () => {
  const dead = () => gameFrom(600).at(605, (s) => s.kill(1, 6))

  test('an early return that is paid for', () => {
    const script = dead().at(610, (s) =>
      Object.assign(s.hero(6), { respawnSec: 0, gold: 420 }),
    )
    expect(script.log('buyback')).toMatchObject([
      { atSec: 610, side: 'dire', heroId: 6 },
    ])
    expect(script.player(6).boughtBackAtSec).toBe(610)
  })

  test('death and buyback within one poll', () => {
    const log = gameFrom(600)
      .at(605, (s) => (s.kill(1, 6, 0).hero(6).gold = 300))
      .log()
    expect(log.map(({ type }) => type)).toEqual(['kill', 'buyback'])
  })

  test('buyback and a second death within one poll', () => {
    expect(
      dead()
        .at(610, (s) => (s.kill(1, 6, 59).hero(6).gold = 300))
        .log('buyback'),
    ).toHaveLength(1)
  })

  test('an early return for free is none', () => {
    expect(
      dead()
        .at(610, (s) => (s.hero(6).respawnSec = 0))
        .log('buyback'),
    ).toEqual([])
  })

  test('shopping as the timer runs out is none', () => {
    expect(
      dead()
        .until(635)
        .at(640, (s) => (s.hero(6).gold = 0))
        .log('buyback'),
    ).toEqual([])
  })
})

describe('team fights', () => {
  const twoDeaths = () =>
    gameFrom(600, (s) => (s.hero(1).netWorth += 2000))
      .at(605, (s) => (s.kill(1, 6).hero(1).netWorth += 300))
      .at(620, (s) => (s.kill(7, 2).hero(7).netWorth += 200))

  test('opens at the third death and then updates in place', () => {
    const script = twoDeaths()
    expect(script.log('teamfight')).toEqual([])

    const [opened] = script
      .at(625, (s) => (s.kill(1, 7).hero(1).netWorth += 400))
      .log('teamfight')
    expect(opened).toMatchObject({
      atSec: 605,
      side: 'radiant',
      fight: { endSec: 625, victimHeroIds: [6, 2, 7], goldSwing: 500 },
    })

    script.at(635, (s) => (s.kill(8, 1).kill(8, 3).hero(8).netWorth += 900))
    expect(script.log('teamfight')).toMatchObject([
      {
        id: opened?.id,
        atSec: 605,
        side: 'dire',
        fight: { endSec: 635, victimHeroIds: [6, 2, 7, 1, 3], goldSwing: -400 },
      },
    ])
  })

  test('a lull of over 15 s ends the run', () => {
    expect(
      twoDeaths()
        .at(636, (s) => s.kill(1, 7))
        .log('teamfight'),
    ).toEqual([])
  })
})
