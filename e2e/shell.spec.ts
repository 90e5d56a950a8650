import { downloadsOf } from './support/downloads'
import { expect, test } from './support/fixtures'

const MEGABYTE = 1_000_000

test('the page is dark and titled before any script runs', async ({
  page,
  standIn,
  allowError,
}) => {
  const site = await standIn()
  allowError(/ERR_FAILED/)
  await page.route('**/*.js', (route) => route.abort())
  await site.open()

  await expect(page).toHaveTitle('Live Match Tracker')
  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    'rgb(18, 18, 18)',
  )
})

test('the first load is under 1 MB, and the next only revalidates', async ({
  page,
  source,
  standIn,
}) => {
  source.addMatch().startGame()
  const site = await standIn()
  await site.waitForMatch()

  async function filesDownloaded() {
    await site.open()
    await expect(page.getByText('Abyss Wardens').first()).toBeVisible()
    return downloadsOf(page)
  }

  // The larger of the two encodings, and the one that a browser asks for over plain HTTP.
  await page.setExtraHTTPHeaders({ 'accept-encoding': 'gzip' })
  const first = await filesDownloaded()
  expect(first.names.join()).toMatch(/\.js.*\.ttf/)
  expect(first.bytes).toBeLessThan(MEGABYTE)
  await page.goto('about:blank')
  expect((await filesDownloaded()).names).toEqual([])
})

test('the demo lists a live match', async ({ page, demo }) => {
  const site = await demo()
  const { teamA } = await site.waitForMatch()
  await site.open()
  await expect(page.getByText(teamA!.name).first()).toBeVisible()
})

test('a real game is listed', async ({ page, feedPlayer }) => {
  const site = await feedPlayer({ game: 8944752572, clock: 600 })
  await site.open()
  await expect(page.getByText('Team Liquid').first()).toBeVisible()
})

test('on a phone with a home bar, a list reaches down to the tab bar', async ({
  page,
  context,
  standIn,
}) => {
  const devtools = await context.newCDPSession(page)
  await devtools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 47, bottom: 34 },
  })
  await (await standIn()).open()
  const title = page.getByRole('heading', { name: 'Live' })
  await expect
    .poll(async () => (await title.boundingBox())!.y)
    .toBeGreaterThan(47)
  const list = (await page.getByTestId('live-list').boundingBox())!
  const tabs = (await page.getByRole('tablist').boundingBox())!
  expect(tabs.y - (list.y + list.height)).toBeLessThanOrEqual(1)
})
