import { expect, test } from 'vitest'
import { captainsModeTurns, draftBoard } from '../../src/game/draft'

const steps = captainsModeTurns('dire').map((turn, order) => ({
  ...turn,
  heroId: order + 1,
  order,
}))

test('a draft under way shows every slot, its phases and whose turn it is', () => {
  const { bans, picks, turn } = draftBoard(
    { draft: steps.slice(0, 8), firstToDraft: 'dire' },
    true,
  )
  expect(bans.map(({ phase }) => phase).join('')).toBe('11111112223333')
  expect(bans.map(({ side }) => side[0]).join('')).toBe('ddrrdrrddrdrdr')
  expect(bans.filter(({ heroId }) => heroId === null)).toHaveLength(7)
  expect(picks.dire.map(({ heroId }) => heroId)).toEqual([
    8,
    null,
    null,
    null,
    null,
  ])
  expect(picks.radiant.map(({ isNext }) => isNext)).toEqual([
    true,
    false,
    false,
    false,
    false,
  ])
  expect(turn).toEqual({ side: 'radiant', isPick: true })
})

test('before the first step, the slots are empty and nobody has the turn', () => {
  const board = draftBoard({ draft: [], firstToDraft: null }, true)
  expect(board.bans.map(({ heroId }) => heroId)).toEqual(Array(14).fill(null))
  expect(board.turn).toBeNull()
})

test.each([0, 10, 12, 14])(
  'a running game shows its %i bans and no empty slot',
  (count) => {
    const draft = steps.filter(({ isPick }) => !isPick).slice(0, count)
    const board = draftBoard({ draft, firstToDraft: 'dire' }, false)
    expect(board.bans).toMatchObject(draft)
    expect(board.turn).toBeNull()
  },
)

test('bans of unknown order are grouped by side', () => {
  const board = draftBoard(
    {
      draft: steps.map((step) => ({ ...step, order: null })),
      firstToDraft: null,
    },
    false,
  )
  expect(board.bans.map(({ side }) => side[0]).join('')).toBe('rrrrrrrddddddd')
  expect(board.bans.every(({ phase }) => phase === null)).toBe(true)
  expect(board.isOrdered).toBe(false)
})
