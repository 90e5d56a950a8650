// Real games and Twitch's routes from the feed player, with media through the example resolver.
import {
  startCastOrigin,
  type CastOrigin,
} from '../server/test/support/castOrigin'
import { expect, test } from './support/fixtures'
import { openTab, shownTab } from './support/matchScreen'
import { playerOf, setInBackground } from './support/player'

const CAST = { user_login: 'caster', title: 'Spirit vs Liquid' }
const GAME = { game: 8944752572, clock: 600 }
const NEXT_GAME = 8944819470
const POLL_MS = 5000

let origin: CastOrigin
test.beforeEach(async ({ allowError }) => {
  allowError(/Failed to load.*\/media\//)
  origin = await startCastOrigin(['caster'])
})
test.afterEach(() => origin.close())

async function openCastMatch(feedPlayer) {
  const site = await feedPlayer(GAME, { MEDIA_RESOLVER: origin.resolver })
  site.player.streams([CAST])
  await site.openMatch({ team: 'Team Liquid' })
  return site
}

const nextPoll = (page) => page.waitForResponse(/\/matches\/.*\/feed/)

/** Moves the page's clock through a few ticks. */
async function expectNoPolls(page) {
  const polls: string[] = []
  page.on('request', (request) => polls.push(request.url()))
  await page.clock.runFor(4 * POLL_MS)
  // Requests are reported in order, so any poll comes before this one.
  await page.evaluate(() => fetch('/health').then(({ ok }) => ok))
  expect(polls.filter((url) => url.includes('/feed'))).toEqual([])
}

test('case 22: a cast of another pairing is only "Also from this league", and links to Twitch without a resolver', async ({
  page,
  feedPlayer,
}) => {
  const site = await feedPlayer(GAME)
  site.player.streams([
    CAST,
    { user_login: 'other', title: 'The International 2026: OG vs Nigma' },
  ])
  await site.openMatch({ team: 'Team Liquid' })
  await openTab(page, 'Streams')
  await expect(shownTab(page)).toContainText(
    /^caster.*Also from this league.*other/,
  )
  await expect(page.getByRole('link', { name: 'Open on Twitch' })).toHaveCount(
    2,
  )
  await expect(page.getByRole('button', { name: /^Watch/ })).toHaveCount(0)
})

test('case 24: video stops in the background, with polling, and returns with the app', async ({
  page,
  feedPlayer,
}) => {
  await page.clock.install()
  await openCastMatch(feedPlayer)
  const player = playerOf(page)
  await player.start('Watch', 'caster')

  await setInBackground(page, true)
  await player.expectUnloaded()
  await expectNoPolls(page)
  await setInBackground(page, false)
  await player.expectPlaying()
})

test('case 24: audio and polling go on in the background, until the cast goes offline', async ({
  page,
  feedPlayer,
}) => {
  await page.clock.install()
  const site = await openCastMatch(feedPlayer)
  const player = playerOf(page)
  await player.start('Listen to', 'caster')
  await player.button('Back').click()

  await setInBackground(page, true)
  await nextPoll(page)
  await nextPoll(page)
  await player.expectPlaying()

  site.player.streams([])
  await expect(player.bar).toContainText('This cast has ended')
  await player.expectUnloaded()
  await expectNoPolls(page)
})

test('expired addresses go unnoticed', async ({ page, feedPlayer }) => {
  await openCastMatch(feedPlayer)
  const player = playerOf(page)
  await player.start('Watch', 'caster')
  await origin.expire()
  origin.requests.length = 0
  await expect
    .poll(() => origin.requests.filter((path) => path.endsWith('.m4s')).length)
    .toBeGreaterThan(2)
  await player.expectPlaying()
  expect(player.videoLoads()).toBe(1)
})

test('a failing resolver is said and tried again, while the stats run', async ({
  page,
  feedPlayer,
}) => {
  await origin.offer([])
  await openCastMatch(feedPlayer)
  const player = playerOf(page)
  await player.choose('Watch', 'caster')
  await expect(player.expanded).toContainText('Not coming through')
  const clock = page.getByRole('timer')
  await expect(clock).not.toHaveText(await clock.innerText())

  await origin.offer(['caster'])
  await player.expectPlaying()
  await expect(player.expanded).not.toContainText('Not coming through')
})

test('a stall is said, and playing goes on when the origin does', async ({
  page,
  feedPlayer,
}) => {
  await openCastMatch(feedPlayer)
  const player = playerOf(page)
  await player.start('Listen to', 'caster')
  origin.setTrouble('silent')
  await expect(player.bar).toContainText(/Buffering|Not coming through/)
  origin.setTrouble(null)
  await expect(player.bar).toContainText('audio only')
  await player.expectPlaying()
})

test('offline, Watch and Listen are disabled, and the cast comes back with the network', async ({
  page,
  context,
  feedPlayer,
  allowError,
}) => {
  allowError(/ERR_INTERNET_DISCONNECTED/)
  await openCastMatch(feedPlayer)
  const player = playerOf(page)
  await player.start('Watch', 'caster')

  await context.setOffline(true)
  await expect(player.button(/^Watch caster/)).toBeDisabled()
  await expect(player.button(/^Listen to caster/)).toBeDisabled()
  await expect(player.expanded).toContainText('No connection')
  await context.setOffline(false)
  await player.expectPlaying()
})

test('a cast plays unbroken from one game through the break to the final', async ({
  page,
  feedPlayer,
}) => {
  const site = await openCastMatch(feedPlayer)
  const player = playerOf(page)
  await player.start('Watch', 'caster')
  await openTab(page, 'Scoreboard')

  const moments = [
    { ...GAME, clock: 2600, shows: 'Between games' },
    { game: NEXT_GAME, clock: -600, shows: 'Picking…' },
    { game: NEXT_GAME, clock: 2900, shows: 'Series 1–1' },
    { game: NEXT_GAME, clock: 3600, shows: 'Series 1–2' },
  ]
  for (const { shows, ...moment } of moments) {
    site.player.clock(moment)
    await expect(page.getByText(shows)).toBeVisible()
    await player.expectPlaying()
  }
  expect(player.videoLoads()).toBe(1)
})
