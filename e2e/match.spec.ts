import type { Page } from '@playwright/test'
import { expect, test } from './support/fixtures'
import { clock, figuresOf, openTab, rows } from './support/matchScreen'
import { SMALL_PHONE, TABLET_LANDSCAPE } from './support/screens'

const bans = (page: Page) =>
  page.getByRole('group', { name: 'Bans' }).getByRole('button')
const boxesOf = (page: Page) =>
  bans(page).evaluateAll((all) =>
    all.map((ban) => ban.getBoundingClientRect().toJSON()),
  )

test('acceptance check 5: Net worth sorts descending, then ascending', async ({
  page,
  source,
  standIn,
}) => {
  source.addMatch().startGame({ clock: 'held' })
  await (await standIn()).openMatch()
  const column = page.getByRole('button', { name: /^Net worth/ })
  await expect(rows(page)).toHaveCount(10)
  const ascending = (await figuresOf(page, 'Net worth')).sort((a, b) => a - b)
  const tops = () =>
    rows(page).evaluateAll((all) =>
      all.map((row) => row.getBoundingClientRect().top),
    )

  await column.click()
  await expect
    .poll(() => figuresOf(page, 'Net worth'))
    .toEqual(ascending.toReversed())
  await column.click()
  await expect.poll(() => figuresOf(page, 'Net worth')).toEqual(ascending)
  await expect
    .poll(async () =>
      (await tops()).every(
        (top, index, all) => index === 0 || top > all[index - 1],
      ),
    )
    .toBe(true)

  await page.getByRole('button', { name: 'Back', exact: true }).click()
  await page.getByRole('button', { name: /Abyss Wardens versus/ }).click()
  await expect.poll(() => figuresOf(page, 'Net worth')).toEqual(ascending)
})

test("acceptance check 6: the graph's last point reads +4,500", async ({
  page,
  source,
  standIn,
}) => {
  source
    .addMatch()
    .startGame({ clock: 'held' })
    .setNetWorth({ radiant: 40_000, dire: 35_500 })
  await (await standIn()).openMatch()
  await openTab(page, 'Graphs')
  await expect(page.getByText('+4,500', { exact: true })).toBeVisible()
  await expect(page.getByText('+4,500', { exact: true })).toHaveCSS(
    'color',
    'rgb(114, 248, 185)',
  )
})

test('acceptance check 7: the map shows a destroyed tower', async ({
  page,
  source,
  standIn,
}) => {
  const game = source.addMatch().startGame()
  await (await standIn()).openMatch()
  await openTab(page, 'Map')
  await expect(
    page.getByLabel('Dire middle tier 1 tower, standing'),
  ).toBeVisible()

  game.setBuilding('dire_mid_t1', { alive: false })
  await expect(
    page.getByLabel('Dire middle tier 1 tower, destroyed'),
  ).toBeVisible()
  await expect(page.getByLabel(/, destroyed$/)).toHaveCount(1)

  game.end('radiant')
  await expect(page.getByLabel('Dire Ancient, destroyed')).toBeVisible()
  await expect(page.getByLabel('Radiant Ancient, standing')).toBeVisible()
})

test('acceptance check 12: fourteen bans are on one row, which scrolls when it must', async ({
  page,
  source,
  standIn,
}) => {
  source.addMatch().startGame({ bans: 14 })
  await (await standIn()).openMatch()
  await expect(bans(page)).toHaveCount(14)
  const fitted = await boxesOf(page)
  expect(new Set(fitted.map(({ top }) => top)).size).toBe(1)
  await expect(bans(page).last()).toBeInViewport({ ratio: 1 })

  await page.setViewportSize(SMALL_PHONE)
  await expect(bans(page).last()).not.toBeInViewport({ ratio: 1 })
  expect(new Set((await boxesOf(page)).map(({ top }) => top)).size).toBe(1)
  await bans(page).last().click()
  await expect(page.getByRole('status')).toHaveText(
    / · banned by Copper Foxes$/,
  )
})

test('the draft fills as it goes and says whose turn it is', async ({
  page,
  source,
  standIn,
}) => {
  const game = source.addMatch().startDraft({ steps: 1 })
  await (await standIn()).openMatch()
  await expect(page.getByLabel(/^Ban to come/)).toHaveCount(13)
  await expect(page.getByText('to ban')).toBeVisible()

  game.setDraft(7)
  await expect(page.getByLabel(/^Ban to come/)).toHaveCount(7)
  await expect(page.getByText('to pick', { exact: true })).toBeVisible()
  await bans(page).nth(2).click()
  await expect(page.getByRole('status')).toHaveText(
    /banned by Copper Foxes\s+Step 3, phase 1$/,
  )
})

test('case 2: kills follow the team, on the list and in the header', async ({
  page,
  source,
  standIn,
}) => {
  const match = source.addMatch()
  match
    .startGame({ radiant: match.plan.teams[1]! })
    .setKills({ radiant: 10, dire: 25 })
  await (await standIn()).open()
  await page
    .getByRole('button', {
      name: /^Abyss Wardens.*Kills 25 to 10|^Copper Foxes.*Kills 10 to 25/,
    })
    .click()

  await expect(page.getByLabel('Kills 10 to 25', { exact: true })).toBeVisible()
  await expect(
    page.getByRole('button', { name: /^Abyss Wardens, Dire/ }),
  ).toBeVisible()
})

test('case 6: the picker says that a missed game has no stats', async ({
  page,
  source,
  standIn,
}) => {
  source.addMatch().addWins(1, 1).startGame()
  await (await standIn()).openMatch()
  await expect(page.getByRole('radio', { name: 'Game 3' })).toBeChecked()
  await page.getByRole('radio', { name: 'Game 2 has no stats' }).click()
  await expect(page.getByText('Game 2 has no stats')).toBeVisible()
})

test('a live match is between games, not final, when its latest game was missed', async ({
  page,
  source,
  standIn,
}) => {
  const match = source.addMatch()
  const game = match.startGame()
  await (await standIn()).openMatch()
  await expect(rows(page)).toHaveCount(10)
  game.end('radiant')
  match.addWins(0, 1)
  await expect(page.getByText('Series 1–1')).toBeVisible()
  await expect(page.getByText('Between games')).toBeVisible()
})

test('case 15: a standing clock is Paused, not Delayed', async ({
  page,
  source,
  standIn,
}) => {
  source.addMatch().startGame({ clockSec: 754, clock: 'held' })
  await (await standIn()).openMatch()
  await expect(page.getByText('Paused')).toBeVisible()
  await page.waitForResponse(/\/feed/)
  await expect(clock(page)).toHaveText('12:34')
})

test('case 17: unknown ids show as themselves on every tab', async ({
  page,
  source,
  standIn,
}) => {
  const game = source.addMatch().startGame()
  game
    .setPlayer('radiant', 0, {
      heroId: 999,
      name: '<b>龙虎双鞭</b> a very long steam name',
    })
    .setPlayer('dire', 0, { heroId: 0 })
  await (await standIn()).openMatch()
  await expect(rows(page).first()).toContainText('999<b>龙虎双鞭</b>')
  await expect(rows(page).nth(5)).toHaveAccessibleName(/Not picked/)

  game.setPlayer('radiant', 0, { items: [99999, 0, 0, 0, 0, 0] })
  await expect(rows(page).first()).toContainText('99999')
  await openTab(page, 'Log')
  await expect(page.getByText('Hero 999 bought Item 99999')).toBeVisible()
  await openTab(page, 'Map')
  const dots = page.getByRole('group', { name: 'Map' }).getByRole('button')
  await expect(dots).toHaveCount(9)
  await dots.filter({ hasText: '999' }).click()
  await page
    .getByRole('button', { name: /^Item 99999/ })
    .first()
    .click()
  await expect(page.getByRole('status')).toContainText('Item 99999')
})

test('case 19: a slow reply for one match never shows in another', async ({
  page,
  source,
  standIn,
}) => {
  source.addMatch().startGame()
  source.addMatch().startGame()
  const site = await standIn()
  const slow = await site.waitForMatch({ team: 'Abyss Wardens' })
  await site.waitForMatch({ team: 'Night Herons' })
  let release = () => {}
  const held = new Promise<void>((resolve) => (release = resolve))
  await page.route(`**/matches/${slow.id}/feed*`, (route) =>
    held.then(() => route.continue()),
  )
  await site.open()

  await page.getByRole('button', { name: /Abyss Wardens versus/ }).click()
  await page.getByRole('button', { name: 'Back', exact: true }).click()
  await page.getByRole('button', { name: /Night Herons versus/ }).click()
  await expect(
    page.getByRole('button', { name: /^Night Herons, Radiant/ }),
  ).toBeVisible()
  const answered = page.waitForResponse(`**/matches/${slow.id}/feed*`)
  release()
  await answered
  await expect(
    page.getByRole('button', { name: /^Night Herons, Radiant/ }),
  ).toBeVisible()
  await expect(
    page.getByRole('button', { name: /^Abyss Wardens, / }),
  ).toHaveCount(0)
})

test('a tablet shows map, graphs and scoreboard together', async ({
  page,
  source,
  standIn,
}) => {
  source.addMatch().startGame()
  await page.setViewportSize(TABLET_LANDSCAPE)
  await (await standIn()).openMatch()
  await expect(page.getByRole('group', { name: 'Map' })).toBeInViewport({
    ratio: 1,
  })
  await expect(page.getByLabel(/^Experience: /)).toBeInViewport({
    ratio: 1,
  })
  await expect(rows(page).last()).toBeInViewport()
})

test('a real game opens and moves', async ({ page, feedPlayer }) => {
  const site = await feedPlayer({ game: 8944752572, clock: 600, speed: 10 })
  await site.open()
  await page
    .getByRole('button', {
      name: /Team Spirit versus Team Liquid|Team Liquid versus Team Spirit/,
    })
    .click()
  await expect(bans(page)).toHaveCount(14)
  await expect(rows(page).filter({ hasText: 'Yatoro' })).toHaveAccessibleName(
    /Luna, Radiant/,
  )
  const lastHits = async () =>
    (await figuresOf(page, 'Last hits')).reduce((sum, hits) => sum + hits)
  const before = await lastHits()
  await expect.poll(lastHits).toBeGreaterThan(before)
})
