import { ATTRIBUTE_BONUS_ID } from '@lmt/core/catalogue/abilities'
import { gameLog, LOG_TYPES } from '@lmt/core/game/log'
import countBy from 'lodash/countBy'
import range from 'lodash/range'
import sumBy from 'lodash/sumBy'
import { describe, expect, it } from 'vitest'
import {
  FIRST_BEAT,
  inAnyDemoGame,
  playDemoGame,
} from '../../support/demoGames'
import { track } from '../../support/replay'

describe('a demo game, through the tracker', () => {
  it('has its whole draft in order, every minute, and every death and building once', () =>
    inAnyDemoGame(({ frames, simulation, last }) => {
      const { detail } = track(frames)
      const logged = countBy(detail.events, 'type')

      expect(detail.draft).toEqual(
        simulation.draft.map(({ heroId, side, isPick }, order) => ({
          heroId,
          side,
          isPick,
          order,
        })),
      )
      expect(detail.graph.map(({ minute }) => minute)).toEqual(
        range(Math.floor(last.clockSec / 60) + 1),
      )
      expect(logged.kill).toBe(last.radiant.kills + last.dire.kills)
      expect(logged.building).toBe(
        34 - last.radiant.standing.length - last.dire.standing.length,
      )
      for (const hero of simulation.heroes) {
        const { skills } = detail.players.find(
          ({ heroId }) => heroId === hero.heroId,
        )!
        const planned = hero.skills.filter(
          ({ heroLevel, abilityId }) =>
            heroLevel <= hero.level && abilityId !== ATTRIBUTE_BONUS_ID,
        )
        expect(skills).toHaveLength(planned.length)
      }
    }, 4))

  it('has every type of event, with the buybacks that were made and most killers named', () => {
    const games = range(4).map((index) => playDemoGame(FIRST_BEAT + index))
    const details = games.map(({ frames }) => track(frames).detail)
    const log = details.flatMap(gameLog)
    const kills = log.filter(({ type }) => type === 'kill')
    const buyers = (heroes: { boughtBackAtSec: number | null }[]) =>
      heroes.filter(({ boughtBackAtSec }) => boughtBackAtSec).length

    expect(new Set(log.map(({ type }) => type))).toEqual(new Set(LOG_TYPES))
    expect(
      kills.filter(({ heroId }) => heroId).length / kills.length,
    ).toBeGreaterThan(0.85)
    expect(sumBy(details, ({ players }) => buyers(players))).toBe(
      sumBy(games, ({ simulation }) => buyers(simulation.heroes)),
    )
  })
})
