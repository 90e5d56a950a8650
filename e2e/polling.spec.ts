import type { Page } from '@playwright/test'
import { expect, test } from './support/fixtures'
import { openTab, rows, watchRequests } from './support/matchScreen'
import { setInBackground } from './support/player'

const OFFLINE_BAR = /^Offline — last updated \d\d?:\d\d/
const NETWORK_ERROR = /ERR_INTERNET_DISCONNECTED|ERR_FAILED|ERR_CONNECTION/

/** Moves the page's clock on a second at a time, and lets each request that this starts end. */
async function pass(page: Page, seconds: number) {
  let open = 0
  const started = () => open++
  const ended = () => open--
  page
    .on('request', started)
    .on('requestfinished', ended)
    .on('requestfailed', ended)
  for (let second = 0; second < seconds; second++) {
    await page.clock.runFor(1000)
    await expect.poll(() => open, { intervals: [10] }).toBeLessThanOrEqual(0)
  }
  page
    .off('request', started)
    .off('requestfinished', ended)
    .off('requestfailed', ended)
}

test('acceptance check 9: offline shows the last update and disables Watch', async ({
  page,
  context,
  source,
  standIn,
  allowError,
}) => {
  allowError(NETWORK_ERROR)
  const game = source.addMatch().startGame()
  await (await standIn()).openMatch()
  await openTab(page, 'Streams')
  const watch = page.getByRole('button', { name: /^Watch/ }).first()
  await expect(watch).toBeEnabled()

  await context.setOffline(true)
  await expect(page.getByText(OFFLINE_BAR)).toBeVisible()
  await expect(watch).toBeDisabled()

  game.setKills({ radiant: 21, dire: 22 })
  await context.setOffline(false)
  await expect(page.getByLabel('Kills 21 to 22')).toBeVisible()
  await expect(page.getByText(OFFLINE_BAR)).toHaveCount(0)
})

test('a cold start with no backend shows what was cached, then resumes', async ({
  page,
  source,
  standIn,
  allowError,
}) => {
  allowError(NETWORK_ERROR)
  const game = source.addMatch().startGame()
  await (await standIn()).openMatch()
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain('cache:["match"')

  await page.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  )
  await page.reload()
  await expect(page.getByText(OFFLINE_BAR)).toBeVisible()
  await expect(rows(page)).toHaveCount(10)

  game.setKills({ radiant: 21, dire: 22 })
  await page.unrouteAll()
  await expect(page.getByLabel('Kills 21 to 22')).toBeVisible()
})

test('dropped polls are not "offline" while the backend answers, and are not retried in a loop', async ({
  page,
  source,
  standIn,
  allowError,
}) => {
  allowError(NETWORK_ERROR)
  source.addMatch().startGame()
  await page.clock.install()
  await (await standIn()).openMatch()
  await expect(rows(page)).toHaveCount(10)
  await page.evaluate(() =>
    new MutationObserver(() => {
      if (document.querySelector('[role=alert]')) document.title = 'alerted'
    }).observe(document.body, { childList: true, subtree: true }),
  )

  const requests = watchRequests(page)
  const startedAt = await page.evaluate(() => Date.now())
  await page.route('**/feed*', (route) => route.abort())
  await pass(page, 15)
  const polls = requests.filter((path) => path.endsWith('/feed'))
  const ticks = ((await page.evaluate(() => Date.now())) - startedAt) / 5000
  expect(requests).toContain('/health')
  expect(polls.length).toBeLessThanOrEqual(2 * Math.ceil(ticks))
  expect(await page.title()).not.toBe('alerted')
})

test('a poll that hangs is given up, with the data kept, and the next one goes on', async ({
  page,
  source,
  standIn,
}) => {
  const game = source.addMatch().startGame()
  await (await standIn()).openMatch()
  await expect(rows(page)).toHaveCount(10)
  await page.route('**/feed*', () => {}, { times: 1 })
  await page.waitForEvent('requestfailed')
  await expect(rows(page)).toHaveCount(10)
  await expect(page.getByRole('alert')).toHaveCount(0)

  game.setKills({ radiant: 21, dire: 22 })
  await expect(page.getByLabel('Kills 21 to 22')).toBeVisible()
})

test('server errors keep the data on show', async ({
  page,
  source,
  standIn,
  allowError,
}) => {
  allowError(/503/)
  source.addMatch().startGame()
  await (await standIn()).openMatch()
  await expect(rows(page)).toHaveCount(10)
  await page.route('**/feed*', (route) => route.fulfill({ status: 503 }))
  await page.waitForResponse((response) => response.status() === 503)
  await page.waitForResponse((response) => response.status() === 503)
  await expect(rows(page)).toHaveCount(10)
})

test('damaged storage does not block the start', async ({
  page,
  source,
  standIn,
  allowError,
}) => {
  allowError(/TypeError/)
  source.addMatch().startGame()
  const site = await standIn()
  const { id } = await site.waitForMatch()
  await site.open('/find')
  await page.evaluate((id) => {
    const entry = (key: string[], data: unknown) =>
      JSON.stringify({ format: 1, key, savedAt: Date.now(), data })
    localStorage.setItem('settings', '{"accent":7,')
    localStorage.setItem('installId', '[]')
    localStorage.setItem('cache:a', '\u0000')
    localStorage.setItem(
      'cache:b',
      entry(['match', id], { head: { series: 5 } }),
    )
  }, id)
  await site.open(`/match/${id}`)
  await expect(rows(page)).toHaveCount(10)
})

for (const { dataSaver, listSec, matchSec } of [
  { dataSaver: false, listSec: 15, matchSec: 5 },
  { dataSaver: true, listSec: 30, matchSec: 15 },
]) {
  test(`polls the list every ${listSec} s and a match every ${matchSec} s, and only what shows`, async ({
    page,
    source,
    standIn,
  }) => {
    source.addMatch().startGame()
    const site = await standIn()
    const { id } = await site.waitForMatch()
    await page.addInitScript(
      (dataSaver) =>
        localStorage.setItem('settings', JSON.stringify({ dataSaver })),
      dataSaver,
    )
    await page.clock.install()
    await site.open()
    const card = page.getByRole('button', { name: /Abyss Wardens versus/ })
    await expect(card).toBeVisible()
    const requests = watchRequests(page)
    const polls = () =>
      requests.splice(0).filter((path) => path.endsWith('/feed'))
    const expectEvery = async (seconds: number, path: string) => {
      polls()
      const before = await page.evaluate(() => Date.now())
      await pass(page, 3 * seconds)
      const elapsedSec =
        ((await page.evaluate(() => Date.now())) - before) / 1000
      const made = polls()
      expect(new Set(made)).toEqual(new Set([path]))
      expect(made.length).toBeGreaterThanOrEqual(2)
      expect(made.length).toBeLessThanOrEqual(Math.ceil(elapsedSec / seconds))
    }

    await expectEvery(listSec, '/live/feed')
    await card.click()
    await expect(rows(page)).toHaveCount(10)
    await expectEvery(matchSec, `/matches/${id}/feed`)

    await setInBackground(page, true)
    await pass(page, 1)
    polls()
    await pass(page, 2 * matchSec)
    expect(polls()).toEqual([])
    await setInBackground(page, false)
    await expect.poll(polls).toEqual([`/matches/${id}/feed`])
  })
}

test("a game is Delayed when the source is over a minute old, by the server's clock", async ({
  page,
  source,
  standIn,
}) => {
  source.addMatch().startGame()
  const site = await standIn()
  await page.clock.install({ time: Date.now() + 3_600_000 })
  await site.openMatch()
  await expect(rows(page)).toHaveCount(10)
  await expect(page.getByText('Delayed')).toHaveCount(0)

  await page.route('**/feed*', async (route) => {
    const response = await route.fetch()
    await route.fulfill({
      response,
      headers: {
        ...response.headers(),
        date: new Date(Date.now() + 65_000).toUTCString(),
      },
    })
  })
  await expect(page.getByText('Delayed')).toBeVisible()
  await page.unrouteAll({ behavior: 'wait' })
  await expect(page.getByText('Delayed')).toHaveCount(0)
})

test('an empty Live tab leads to Upcoming', async ({
  page,
  source,
  standIn,
}) => {
  source.addMatch()
  await (await standIn()).open()
  await expect(page.getByText('No live matches right now')).toBeVisible()
  await page.getByRole('button', { name: 'See upcoming matches' }).click()
  await expect(
    page.getByRole('button', { name: /Abyss Wardens versus/ }),
  ).toBeVisible()
})
