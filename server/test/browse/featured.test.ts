import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, onTestFinished, test, vi } from 'vitest'
import { startTestBackend } from '../support/backend'
import { describeWithFeeds, FEEDS_DIR, startFeedPlayer } from '../support/feeds'
import { league } from './support/rows'
import { openShelf } from './support/shelf'

test('there is no event while no championship is near', async () => {
  const shelf = await openShelf()
  onTestFinished(shelf.close)
  await shelf.store({ leagues: [league('Harbor Cup')] })
  expect(await shelf.json('/events/featured')).toEqual({ event: null })
})

describeWithFeeds('The International 2026', () => {
  test("past the group stage, the Swiss table equals Valve's final records", async () => {
    const { teams, series } = JSON.parse(
      readFileSync(join(FEEDS_DIR, 'data/ti2026.json'), 'utf8'),
    )
    const player = await startFeedPlayer({
      game: series.at(-1).games.at(-1).id,
      clock: 7200,
    })
    onTestFinished(player.close)
    const backend = await startTestBackend({ env: player.env })
    onTestFinished(backend.stop)

    const { groups } = await vi.waitFor(
      async () => {
        const { event } = await backend.json('/events/featured')
        expect(event.matches).toHaveLength(series.length)
        return event
      },
      { timeout: 30_000 },
    )
    expect(groups.map(({ name }) => name)).toEqual(['Swiss'])
    const { standings } = groups[0]
    expect(
      Object.fromEntries(
        standings.map(({ team, wins, losses, draws }) => [
          team.id,
          [wins, losses, draws],
        ]),
      ),
    ).toEqual(
      Object.fromEntries(
        teams.map(({ id, finalSwissRecord }) => [id, [...finalSwissRecord, 0]]),
      ),
    )
    expect(standings.map(({ wins, losses }) => [wins, losses])).toEqual(
      teams.map(({ finalSwissRecord }) => finalSwissRecord),
    )
  })
})
