import { SIDES } from '@lmt/core/model/series'
import { expect, test } from './support/fixtures'
import { openTab } from './support/matchScreen'
import { PHONE, SMALL_PHONE, TABLET, TABLET_LANDSCAPE } from './support/screens'

const SLOTS = [0, 1, 2, 3, 4]

for (const screen of [SMALL_PHONE, PHONE, TABLET, TABLET_LANDSCAPE])
  test(`the map shows a whole team's respawns at ${screen.width} points, and reaches all ten`, async ({
    page,
    source,
    standIn,
  }) => {
    const game = source.addMatch().startGame({ clock: 'held' })
    const dead = page.getByRole('img', { name: /118/ })
    for (const slot of SLOTS) game.setPlayer('dire', slot, { respawnSec: 118 })
    await page.setViewportSize(screen)
    await (await standIn()).openMatch()
    if (screen.width <= PHONE.width) await openTab(page, 'Map')
    await expect(dead).toHaveCount(5)
    for (const timer of await dead.all())
      await expect(timer).toBeInViewport({ ratio: 0.99 })

    for (const slot of SLOTS)
      game.setPlayer('radiant', slot, { respawnSec: 118 })
    await expect(dead).toHaveCount(10)
    await dead.last().scrollIntoViewIfNeeded()
    await expect(dead.last()).toBeInViewport({ ratio: 0.95 })
  })

test('beside a small map, ten respawns are named and leave the graphs in place', async ({
  page,
  source,
  standIn,
}) => {
  const game = source.addMatch().startGame({ clock: 'held' })
  await page.setViewportSize({ width: 1024, height: 680 })
  await (await standIn()).openMatch()
  await expect(page.getByText('Everyone is alive')).toBeVisible()
  const graph = page.getByText('Experience', { exact: true })
  const place = await graph.boundingBox()

  for (const side of SIDES)
    for (const slot of SLOTS) game.setPlayer(side, slot, { respawnSec: 118 })
  const dead = page.getByRole('img', { name: /118/ })
  await expect(dead).toHaveText(Array(10).fill(/^\D{3,}\d+s$/))
  expect(await graph.boundingBox()).toEqual(place)
  await dead.last().scrollIntoViewIfNeeded()
  await expect(dead.last()).toBeInViewport({ ratio: 0.95 })
})
