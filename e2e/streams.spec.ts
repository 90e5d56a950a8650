import { expect, test } from './support/fixtures'
import { openTab, shownTab } from './support/matchScreen'
import { playerOf } from './support/player'
import { PHONE, PHONE_LANDSCAPE, TABLET_LANDSCAPE } from './support/screens'
import { swipe } from './support/swipe'

test.beforeEach(async ({ source, standIn }) => {
  source.addMatch().startGame().setKills({ radiant: 18, dire: 16 })
  await (await standIn()).openMatch()
})

const isVideo = (path) => /video\.m3u8|\/\d+p\//.test(path)

test('acceptance check 8: audio goes on in Search with its mini bar, and no video is fetched', async ({
  page,
}) => {
  const player = playerOf(page)
  await player.start('Listen to', 'midlane_tv')
  await player.button('Back').click()
  await openTab(page, 'Search')

  await expect(page).toHaveURL(/\/find/)
  await player.expectPlaying()
  await expect(player.bar).toContainText('ABY 18 : 16 COP')
  expect(player.fetched.join()).toMatch(/\/audio\/\d+\.m4s/)
  expect(player.fetched.filter(isVideo)).toEqual([])

  await player.bar.getByRole('button', { name: /ABY/ }).click()
  await expect(page.getByRole('tab', { name: 'Scoreboard' })).toBeVisible()
  await player.bar.getByRole('button', { name: 'Pause' }).click()
  await expect(player.video).toHaveJSProperty('paused', true)
  await player.button('Stop').click()
  await expect(player.bar).toBeHidden()
  await expect(player.video).toHaveCount(0)
})

test('video plays unbroken through a shrink, tabs, rotation, full screen and Search', async ({
  page,
}) => {
  const player = playerOf(page)
  await player.start('Watch', 'midlane_tv')
  const steps = [
    () => player.press('Shrink the video'),
    () => expect(player.docked).toBeVisible(),
    () => openTab(page, 'Map'),
    () => player.button('Expand the video').click(),
    () => page.setViewportSize(PHONE_LANDSCAPE),
    () => page.setViewportSize(PHONE),
    () => player.press('Full screen'),
    () => player.press('Leave full screen'),
    () => player.button('Back').click(),
    () => openTab(page, 'Search'),
    () => player.docked.getByRole('button', { name: /midlane_tv/ }).click(),
    () => expect(player.expanded).toBeVisible(),
  ]
  for (const step of steps) {
    await step()
    await player.expectPlaying()
  }
  expect(player.videoLoads()).toBe(1)
})

test('a drag docks the video, and another brings it back', async ({ page }) => {
  const player = playerOf(page)
  await player.start('Watch', 'midlane_tv')
  await swipe(player.expanded, { dy: 120 })
  await expect(player.docked).toHaveCSS('height', '64px')
  await swipe(player.docked, { dy: 120 })
  await expect(player.expanded).toBeVisible()
  await player.expectPlaying()
})

test('the video stands above the stats on a phone, and beside them on a tablet', async ({
  page,
}) => {
  const player = playerOf(page)
  await player.start('Watch', 'midlane_tv')
  async function gaps() {
    const video = (await player.expanded.boundingBox())!
    const stats = (await page.getByRole('tabpanel').boundingBox())!
    return {
      isAbove: video.y + video.height <= stats.y,
      isBeside: video.x + video.width <= stats.x,
    }
  }
  await expect.poll(gaps).toEqual({ isAbove: true, isBeside: false })
  await page.setViewportSize(TABLET_LANDSCAPE)
  await expect.poll(gaps).toEqual({ isAbove: false, isBeside: true })
})

test('one tap switches between Watch and Listen', async ({ page }) => {
  const player = playerOf(page)
  await player.start('Watch', 'midlane_tv')
  await player.press('Switch to audio only')
  await expect(player.video).toHaveJSProperty('videoHeight', 0)
  await player.expectPlaying()
  await player.button('Switch to video').click()
  await expect(player.video).toHaveJSProperty('videoHeight', 480)
  await expect(player.bar).toBeHidden()
})

test('case 23: Listen with no audio rendition says so, and fetches video only when asked', async ({
  page,
}) => {
  const player = playerOf(page)
  await player.choose('Listen to', 'la_torre')
  await expect(player.bar).toContainText(
    'Audio-only not offered for this stream',
  )
  expect(player.fetched.filter(isVideo)).toEqual([])
  await player.button('Watch').click()
  await player.expectPlaying()
})

test('the chosen quality is played, until data saver caps it at 360p', async ({
  page,
}) => {
  const player = playerOf(page)
  await player.start('Watch', 'midlane_tv')
  await player.press('Quality: 480p')
  await page.getByRole('radio', { name: /720p/ }).click()
  await expect(player.video).toHaveJSProperty('videoHeight', 720)

  await page.evaluate(() =>
    localStorage.setItem('settings', '{"dataSaver":true}'),
  )
  await page.reload()
  player.fetched.length = 0
  await player.start('Watch', 'midlane_tv')
  expect(player.fetched.join()).not.toMatch(/(480|720)p/)
  await player.press('Quality: 360p')
  await expect(page.getByRole('radio', { name: /480p/ })).toBeDisabled()
})

test('hls.js is downloaded with the first cast, and not before', async ({
  page,
}) => {
  const hasLibrary = () =>
    page.evaluate(() =>
      performance.getEntries().some(({ name }) => /hls-\w+\.js/.test(name)),
    )
  await expect(page.getByRole('tab', { name: 'Streams' })).toBeVisible()
  expect(await hasLibrary()).toBe(false)
  await playerOf(page).start('Watch', 'midlane_tv')
  expect(await hasLibrary()).toBe(true)
})

test('a browser that hls.js cannot run in plays with its own HLS', async ({
  page,
}) => {
  await page.addInitScript(() => delete window.MediaSource)
  await page.reload()
  const player = playerOf(page)
  await player.start('Watch', 'midlane_tv')
  await expect(player.video).toHaveAttribute('src', /video\.m3u8/)
})

test('a tap on faded controls only brings them back', async ({ page }) => {
  const player = playerOf(page)
  await page.getByRole('tab', { name: 'Streams' }).tap()
  await player.button(/^Watch midlane_tv/).tap()
  await player.expectPlaying()
  const close = player.button('Close the video')
  const isShown = () =>
    close.evaluate((it) => it.checkVisibility({ opacityProperty: true }))
  await expect.poll(isShown).toBe(false)

  const { x, y } = (await close.boundingBox())!
  await page.touchscreen.tap(x + 22, y + 22)
  await expect.poll(isShown).toBe(true)
  await player.expectPlaying()
})

test.describe('on a Russian phone', () => {
  test.use({ locale: 'ru-RU' })

  test("the fan's language comes first, and the league's casts last", async ({
    page,
  }) => {
    await openTab(page, 'Streams')
    await expect(shownTab(page)).toContainText(
      /^roshan_ru.*Русский.*viewers.*644 MB\/h.*72 MB\/h.*midlane_tv.*Also from this league.*studio/,
    )
  })
})
