import { captainsModeTurns, type DraftTurn } from '@lmt/core/game/draft'
import { SIDES } from '@lmt/core/model/series'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { GameScript } from '../../support/gameScript'

/** Plays the turns, with a frame after those that `isSeen` says. Picks are the script's own heroes. */
function drafted(turns: DraftTurn[], isSeen = (_order: number) => true) {
  const script = new GameScript()
  const steps = turns.map(({ side, isPick }, order) => {
    const { picks, bans, players } = script.board[side]
    const heroId = isPick ? players[picks.length]!.heroId : 50 + order
    ;(isPick ? picks : bans).push(heroId)
    if (isSeen(order)) script.drafting()
    return { heroId, side, isPick, order }
  })
  return { script, steps }
}
const ordersOf = (script: GameScript) =>
  script.game.detail.draft.map(({ order }) => order)
const turns = captainsModeTurns('dire')
const ban = (side: DraftTurn['side']) => ({ side, isPick: false })

test('one telling frame of the draft gives its whole order', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SIDES),
      fc.constantFrom(0, 1, 2, 6, 10, 14, 22),
      fc.array(fc.nat(23)),
      (first, telling, others) => {
        const { script, steps } = drafted(
          captainsModeTurns(first),
          (order) => order === telling || others.includes(order),
        )
        expect(script.at(0).game.detail).toMatchObject({
          draft: steps,
          firstToDraft: first,
        })
      },
    ),
    { numRuns: 25 },
  )
})

test('two bans a side do not tell who began', () => {
  const { script } = drafted(turns.slice(0, 4), (order) => order === 3)
  expect(ordersOf(script)).toEqual([null, null, null, null])
  expect(script.game.header.status).toBe('draft')
  expect(script.game.detail.fallenBuildings).toEqual([])
})

test('a draft first seen when it is over has no order', () => {
  expect(ordersOf(drafted(turns, () => false).script.at(600))).toEqual(
    Array(24).fill(null),
  )
})

test('another mode keeps the order that was seen', () => {
  const { script, steps } = drafted([
    ban('radiant'),
    ban('dire'),
    ban('radiant'),
    ban('dire'),
    { side: 'dire', isPick: true },
  ])
  expect(script.game.detail).toMatchObject({ draft: steps, firstToDraft: null })
})

test('an order that was only worked out goes when the mode proves to be another', () => {
  const other = [
    ban('radiant'),
    ban('dire'),
    ban('radiant'),
    { side: 'dire' as const, isPick: true },
  ]
  expect(ordersOf(drafted(other, (order) => order >= 2).script)).toEqual([
    null,
    null,
    null,
    null,
  ])
})

test("missing picks come from the players' heroes, with no order", () => {
  const { draft } = new GameScript().at(600).at(605).game.detail
  expect(draft.map(({ heroId }) => heroId)).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
  ])
  expect(draft.every(({ isPick, order }) => isPick && order === null)).toBe(
    true,
  )
})

test('a last pick that is never listed takes its turn', () => {
  const { script } = drafted(turns.slice(0, 23))
  expect(script.at(0).game.detail.draft.at(-1)).toEqual({
    heroId: 5,
    side: 'radiant',
    isPick: true,
    order: 23,
  })
})

test('lists that vanish from a running game take nothing away', () => {
  const { script, steps } = drafted(turns)
  script.at(5, ({ board }) =>
    SIDES.forEach((side) =>
      Object.assign(board[side], { picks: [], bans: [] }),
    ),
  )
  expect(script.game.detail.draft).toEqual(steps)
})

test('a ban that a junk frame made up gives way to the real one', () => {
  const { script, steps } = drafted(turns.slice(0, 3))
  script.board.radiant.bans.push(99)
  script.drafting().board.radiant.bans[1] = 98
  expect(script.drafting().game.detail.draft).toEqual([
    ...steps,
    { ...ban('radiant'), heroId: 98, order: 3 },
  ])
})
