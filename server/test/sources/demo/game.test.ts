import { abilityOf } from '@lmt/core/catalogue/abilities'
import { heroSkills } from '@lmt/core/catalogue/heroes'
import { AEGIS_ID, itemOf } from '@lmt/core/catalogue/items'
import { otherSide } from '@lmt/core/game/sides'
import { MAP_CELLS } from '@lmt/core/model/game'
import { SIDES } from '@lmt/core/model/series'
import sumBy from 'lodash/sumBy'
import { describe, expect, it } from 'vitest'
import { heroIdOf, itemNamed } from '../../../src/sources/demo/game/catalogue'
import { STYLES } from '../../../src/sources/demo/game/styles'
import type { Scoreboard } from '../../../src/sources/frames'
import { inAnyDemoGame } from '../../support/demoGames'

const playersOf = (board: Scoreboard) =>
  SIDES.flatMap((side) =>
    board[side].players.map((player) => ({ ...player, side })),
  )

/** Each player in each frame, beside the same player a frame earlier. */
const steps = (boards: Scoreboard[]) =>
  boards.slice(1).flatMap((board, index) => {
    const [before, after] = [playersOf(boards[index]!), playersOf(board)]
    return after.map((now, seat) => ({
      was: before[seat]!,
      now,
      everyone: after,
    }))
  })

describe('a demo game', () => {
  it('uses only heroes and items that this patch has', () => {
    const heroIds = STYLES.flat().flatMap(({ heroes }) => heroes.map(heroIdOf))
    const items = STYLES.flat().flatMap(({ build }) =>
      build.flatMap((keys) => keys.split('|').map(itemNamed)),
    )

    expect(new Set(heroIds).size).toBe(heroIds.length)
    expect(heroIds.filter((id) => heroSkills(id).length !== 4)).toEqual([])
    expect(items.filter(({ cost }) => cost <= 0)).toEqual([])
  })

  it('drafts 24 different heroes, and each player gets one of their role', () =>
    inAnyDemoGame(({ last }) => {
      const drafted = SIDES.flatMap((side) => [
        ...last[side].picks,
        ...last[side].bans,
      ])
      expect(new Set(drafted).size).toBe(24)
      for (const { side, slot, heroId } of playersOf(last)) {
        expect(last[side].picks).toContain(heroId)
        expect(
          STYLES[slot]!.flatMap(({ heroes }) => heroes.map(heroIdOf)),
        ).toContain(heroId)
      }
    }))

  it('razes lanes from the outside in, and ends with the winner at the Ancient', () =>
    inAnyDemoGame(({ game, simulation, boards, last }) => {
      const guards = { t2: 't1', t3: 't2', melee: 't3', ranged: 't3' }
      const outOfOrder = boards.flatMap((board) =>
        SIDES.flatMap((side) =>
          ['top', 'mid', 'bot'].flatMap((lane) => {
            const stands = (rank: string) =>
              board[side].standing.some((key) =>
                key.endsWith(`${lane}_${rank}`),
              )
            return Object.entries(guards).filter(
              ([inner, outer]) => stands(outer) && !stands(inner),
            )
          }),
        ),
      )
      const loser = otherSide(game.winner)
      const ancient = simulation.field.map.ancients[loser]
      const atAncient = last[game.winner].players.filter(
        ({ x, y, respawnSec }) =>
          !respawnSec && Math.hypot(x! - ancient.x, y! - ancient.y) < 50,
      )

      expect(outOfOrder).toEqual([])
      expect(last[loser].standing.filter((key) => key.endsWith('t4'))).toEqual(
        [],
      )
      expect(
        last[loser].standing.filter((key) => key.endsWith('melee')).length,
      ).toBeLessThan(3)
      expect(
        last[game.winner].standing.filter((key) => key.endsWith('t4')),
      ).toHaveLength(2)
      expect(atAncient).not.toEqual([])
    }))

  it('has kills only where enemies meet, and the dead lie still', () =>
    inAnyDemoGame(({ boards, last }) => {
      const all = steps(boards)
      const lonelyDeaths = all.filter(
        ({ was, now, everyone }) =>
          now.deaths > was.deaths &&
          !everyone.some(
            ({ side, x, y }) =>
              side !== now.side && Math.hypot(x! - now.x!, y! - now.y!) < 80,
          ),
      )
      const walkingDead = all.filter(
        ({ was, now }) =>
          was.respawnSec &&
          now.respawnSec &&
          now.deaths === was.deaths &&
          (now.x !== was.x || now.y !== was.y),
      )

      expect(lonelyDeaths).toEqual([])
      expect(walkingDead).toEqual([])
      for (const side of SIDES)
        expect(sumBy(last[side].players, 'kills')).toBe(last[side].kills)
      expect(last.radiant.kills + last.dire.kills).toBeGreaterThan(20)
    }))

  it('has figures that add up, and counts that never go back', () =>
    inAnyDemoGame(({ boards }) => {
      const counts = [
        'level',
        'kills',
        'deaths',
        'assists',
        'lastHits',
        'denies',
      ] as const
      const wrong = steps(boards).filter(({ was, now }) => {
        const carried = sumBy(now.items, (id) => itemOf(id)?.cost ?? 0)
        const points = sumBy(now.abilities, ({ abilityId, level }) =>
          abilityOf(abilityId)!.isTalent ? 0 : level,
        )
        return (
          counts.some((count) => now[count] < was[count]) ||
          now.gold < 0 ||
          now.gold + carried > now.netWorth ||
          points > now.level ||
          [now.x, now.y].some(
            (cell) => cell !== null && (cell < 0 || cell > MAP_CELLS),
          )
        )
      })
      expect(wrong).toEqual([])
    }))

  it('has an Aegis only while Roshan is down', () =>
    inAnyDemoGame(({ boards }) => {
      const withAegis = boards.filter((board) =>
        playersOf(board).some(({ items }) => items.includes(AEGIS_ID)),
      )
      expect(withAegis.length).toBeGreaterThan(0)
      expect(withAegis.filter(({ roshanSec }) => roshanSec === 0)).toEqual([])
    }))
})
