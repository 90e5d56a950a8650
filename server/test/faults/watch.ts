import type { GameView } from '@lmt/core/api/game'
import { fold } from '@lmt/core/feed/fold'
import { stretchMessage, updateMessage } from '@lmt/core/feed/messages'
import { expect } from 'vitest'
import type { clientOf } from '../support/client'
import { until } from '../support/until'

type Client = ReturnType<typeof clientOf>

export const GAME_ID = '8943202720'

/** Waits until a backend shows the game at or past a clock. */
export const gameFrom = (backend: Client, clockSec: number) =>
  until(async () => {
    const game = await backend.json<GameView>(`/games/${GAME_ID}`)
    return game.clockSec >= clockSec && game
  })

/** What was served before the fault is still there, and every event of the game is there once. */
export async function expectUnbroken(
  backend: Client,
  before: GameView,
  after: GameView,
) {
  expect(after.matchId).toBe(before.matchId)
  // A team fight grows in place, and a purchase can turn out to be a part of another.
  const settled = ({ log }: GameView) =>
    log.filter(({ type }) => type === 'kill' || type === 'building')
  expect(settled(before).length).toBeGreaterThan(0)
  expect(settled(after).slice(-settled(before).length)).toEqual(settled(before))
  const deaths = after.players.reduce((sum, player) => sum + player.deaths, 0)
  expect(after.log.filter(({ type }) => type === 'kill')).toHaveLength(deaths)
  const events = after.log.map(({ type, atSec, text }) =>
    [type, atSec, text].join(),
  )
  expect(new Set(events).size).toBe(events.length)

  const path = `/matches/${after.matchId}`
  const newest = (await backend.lean(updateMessage, `${path}/feed`)).base!
  const { base, revisions } = await backend.lean(
    stretchMessage,
    `${path}/history?to=${newest.time}`,
  )
  expect(revisions).toHaveLength(newest.seq - 1)
  expect(revisions.reduce(fold, base!)).toEqual(newest)
}
