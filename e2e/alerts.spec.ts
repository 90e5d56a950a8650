import type { Page } from '@playwright/test'
import { withAlertTables } from '../server/src/alerts/tables'
import { startPushRelay } from '../server/test/support/pushRelay'
import { expect, test } from './support/fixtures'
import { openTab } from './support/matchScreen'
import type { Site } from './support/site'
import { swipe } from './support/swipe'

const TEAM = 'Abyss Wardens'
const LEAGUE = 'Harbor League'
const EMPTY = 'Follow a team or league to get match alerts.'
const PENDING = 'Alerts pending sync'

test.use({ permissions: ['notifications'] })

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true })
const alertSwitch = (page: Page, name: string) =>
  page.getByRole('switch', { name: `Alerts for ${name}` })
const banner = (page: Page) => page.getByRole('button', { name: 'Live now' })

async function follow(page: Page, name: string, query = name) {
  await openTab(page, 'Search')
  await page.getByRole('searchbox').fill(query)
  await button(page, `Follow ${name}`).tap()
}

async function openApp(site: Site) {
  await site.waitForMatch({ route: '/matches?status=scheduled' })
  await site.open()
  return site
}

/** Waits until the server would alert this install about exactly these teams and leagues. */
async function expectAlertsFor(site: Site, ...targetIds: string[]) {
  const query = withAlertTables(site.context.db)
    .selectFrom('follows')
    .innerJoin('installs', 'installs.id', 'install_id')
    .select('target_id')
    .where('notify', '=', true)
    .where('notifications_enabled', '=', true)
    .where('push_token', 'is not', null)
    .orderBy('created_at')
  await expect
    .poll(async () => (await query.execute()).map((row) => row.target_id))
    .toEqual(targetIds)
}

test('acceptance check 1: empty follows', async ({ page, standIn }) => {
  await (await standIn()).open()
  await openTab(page, 'Following')
  await expect(page.getByText(EMPTY)).toBeVisible()
})

test('acceptance check 2: follow from search', async ({
  page,
  source,
  standIn,
}) => {
  source.addMatch()
  await openApp(await standIn())
  await follow(page, TEAM, 'ab')
  await openTab(page, 'Following')
  await expect(alertSwitch(page, TEAM)).toBeChecked()
})

test('acceptance check 3: alert fires', async ({ page, source, standIn }) => {
  const match = source.addMatch()
  const site = await openApp(await standIn())
  await follow(page, TEAM)
  await expectAlertsFor(site, '1001')

  match.setStatus('live')
  await expect(banner(page)).toContainText(`${TEAM} vs Copper Foxes`, {
    timeout: 30_000,
  })
  await banner(page).tap()
  await expect(page).toHaveURL(
    `${site.url}/match/${(await site.waitForMatch()).id}`,
  )
  await expect(page.getByRole('heading', { name: LEAGUE })).toBeVisible()
  await expect(banner(page)).toBeHidden()
})

test('acceptance check 4: no duplicate alert', async ({
  page,
  source,
  standIn,
}) => {
  const [match, next] = [source.addMatch(), source.addMatch()]
  const relay = await startPushRelay()
  const site = await openApp(await standIn({ PUSH_WEBHOOK_URL: relay.url }))
  await follow(page, TEAM)
  await follow(page, LEAGUE)
  await expectAlertsFor(site, '1001', '101')

  match.startDraft()
  await expect(banner(page)).toContainText(TEAM)
  await button(page, 'Close').tap()
  // Alerts arrive in order, so a repeat would come before the next match's.
  next.startDraft()
  await expect(banner(page)).toContainText('Night Herons')
  expect(relay.installIds()).toHaveLength(2)
  await relay.stop()
})

test('acceptance check 10: permission denied', async ({
  page,
  context,
  source,
  standIn,
}) => {
  source.addMatch()
  // Playwright denies whatever is not listed.
  await context.clearPermissions()
  await context.grantPermissions([])
  const site = await openApp(await standIn())
  await follow(page, LEAGUE)
  await openTab(page, 'Following')
  await page.reload()
  await expect(alertSwitch(page, LEAGUE)).toBeChecked()
  await expect(page.getByText('Alerts are off')).toBeVisible()

  await button(page, 'Open settings').tap()
  await expect(page.getByText('Open the site settings')).toBeVisible()
  await context.grantPermissions(['notifications'])
  await button(page, 'Open settings').tap()
  await expect(page.getByText('Alerts are off')).toBeHidden()
  await expectAlertsFor(site, '101')
})

test('case 26: follow, go offline, unfollow, reconnect: no push', async ({
  page,
  context,
  source,
  standIn,
  allowError,
}) => {
  allowError(/ERR_INTERNET_DISCONNECTED/)
  const [match, other] = [source.addMatch(), source.addMatch()]
  const site = await openApp(await standIn())
  await follow(page, TEAM)
  await follow(page, 'Night Herons')
  await expectAlertsFor(site, '1001', '1003')

  await openTab(page, 'Following')
  await context.setOffline(true)
  await button(page, `Unfollow ${TEAM}`).last().tap()
  await expect(page.getByText(PENDING)).toBeVisible()
  await context.setOffline(false)
  await expect(page.getByText(PENDING)).toBeHidden()

  match.startDraft()
  await site.waitForMatch({ team: TEAM })
  other.startDraft()
  await banner(page).waitFor()
  expect(await banner(page).textContent()).toContain('Night Herons')
})

test('a follow that could not be sent survives a restart, and is sent by itself', async ({
  page,
  source,
  standIn,
  allowError,
}) => {
  allowError(/503/)
  source.addMatch()
  const site = await openApp(await standIn())
  await page.route('**/follows', (route) => route.fulfill({ status: 503 }))
  await follow(page, TEAM)
  await openTab(page, 'Following')
  await page.reload()
  await expect(page.getByText(PENDING)).toBeVisible()

  await page.unroute('**/follows')
  await expectAlertsFor(site, '1001')
  await expect(page.getByText(PENDING)).toBeHidden()
})

test('the server refills damaged storage, and the phone a lost database', async ({
  page,
  source,
  standIn,
}) => {
  source.addMatch()
  const site = await openApp(await standIn())
  await follow(page, TEAM)
  await expectAlertsFor(site, '1001')
  await page.waitForFunction(() =>
    localStorage.follows.includes('"pending":[]'),
  )

  await page.evaluate(() => localStorage.setItem('follows', '{"follo'))
  await site.open('/following')
  await expect(alertSwitch(page, TEAM)).toBeChecked()

  await withAlertTables(site.context.db).deleteFrom('installs').execute()
  await page.reload()
  await expectAlertsFor(site, '1001')
})

test('the switch mutes a follow, a short swipe does nothing, and a long one unfollows', async ({
  page,
  source,
  standIn,
}) => {
  source.addMatch()
  const site = await openApp(await standIn())
  await follow(page, TEAM)
  await expectAlertsFor(site, '1001')
  await openTab(page, 'Following')

  const row = page.getByRole('link', { name: TEAM })
  await swipe(row, { dx: -30 })
  await alertSwitch(page, TEAM).tap()
  await expectAlertsFor(site)
  await alertSwitch(page, TEAM).press('Space')
  await expectAlertsFor(site, '1001')

  await swipe(row, { dx: -130 })
  await expect(page.getByText(EMPTY)).toBeVisible()
  await expectAlertsFor(site)
})

test('a followed match comes first on Live', async ({
  page,
  source,
  standIn,
}) => {
  source.addMatch({ spectators: 10 }).startGame()
  source.addMatch({ spectators: 9000 }).startGame()
  const site = await standIn()
  await site.waitForMatch()
  await site.open()
  const first = page.getByText(/Abyss Wardens|Night Herons/).first()
  await expect(first).toHaveText('Night Herons')
  await follow(page, TEAM)
  await openTab(page, 'Live')
  await expect(first).toHaveText(TEAM)
})

test('settings reach the server and survive a restart', async ({
  page,
  source,
  standIn,
}) => {
  source.addMatch()
  const site = await openApp(await standIn())
  await follow(page, TEAM)
  await openTab(page, 'Settings')
  await page.getByRole('switch', { name: 'Notifications' }).tap()
  await page.getByRole('switch', { name: 'Data saver' }).tap()
  for (const name of ['12-hour', 'Teal', 'Português'])
    await page.getByRole('radio', { name }).tap()
  const installs = withAlertTables(site.context.db)
    .selectFrom('installs')
    .selectAll()
  await expect
    .poll(() => installs.execute())
    .toMatchObject([
      { notifications_enabled: false, data_saver: true, time_format: '12h' },
    ])

  await page.reload()
  await expect(page.getByRole('radio', { name: 'Turquesa' })).toBeChecked()
  await openTab(page, 'Seguindo')
  await expect(page.getByText('Os alertas estão desligados')).toBeVisible()
})

test('About has the version and the non-affiliation note', async ({
  page,
  standIn,
}) => {
  await (await standIn()).open('/settings')
  await button(page, 'About').tap()
  await expect(page.getByText(/^Version \d+\.\d+\.\d+/)).toBeVisible()
  await expect(
    page.getByText('not affiliated with or endorsed by Valve'),
  ).toBeVisible()
})

test('with real data the app asks for no demo push', async ({
  page,
  feedPlayer,
}) => {
  const site = await feedPlayer({ game: 8944752572, clock: 600 })
  const paths: string[] = []
  page.on('request', (request) => paths.push(new URL(request.url()).pathname))
  await site.waitForMatch()
  await page.clock.install()
  await site.open()
  await follow(page, 'Team Liquid')
  await page.waitForFunction(() =>
    localStorage.follows.includes('"pending":[]'),
  )
  await page.clock.runFor(20_000)
  expect(paths).toContain('/follows')
  expect(paths).not.toContain('/demo/pushes')
})
