import { formatClock } from '@lmt/core/game/clock'
import type { Page } from '@playwright/test'
import { expect, test } from './support/fixtures'
import { clock, openTab, shownTab } from './support/matchScreen'
import { playerOf } from './support/player'

/** A scripted clock gains a second with each delivery, so at this period it keeps real time. */
const REAL_TIME = { SOURCE_POLL_MS: 1000 }

const delayChip = (page: Page) => page.getByRole('button', { name: /behind$/ })
const delaySec = async (page: Page) =>
  parseInt(/\d+/.exec(await delayChip(page).innerText())![0])
const clockSec = async (page: Page) => {
  const [minutes, seconds] = (await clock(page).innerText()).split(':')
  return Number(minutes) * 60 + Number(seconds)
}

async function typeClock(page: Page, text: string) {
  const field = page.getByRole('textbox', { name: 'Game clock on the cast' })
  await field.fill(text)
  await field.press('Enter')
}

test('case 21: stats held 35 s wait that long for the end, the score and the next game', async ({
  page,
  source,
  standIn,
}) => {
  const match = source.addMatch()
  const game = match.startGame().setKills({ radiant: 5, dire: 3 })
  game.setNetWorth({ radiant: 40_000, dire: 35_500 })
  const site = await standIn()
  const { id } = await site.openMatch()
  const player = playerOf(page)
  await player.start('Listen to', 'midlane_tv')
  await player.button('Sync stats to this cast').click()
  const sheet = page.getByRole('dialog')
  for (let nudges = 0; nudges < 7; nudges++)
    await sheet.getByRole('button', { name: /5 seconds more/ }).click()
  await sheet.getByRole('button', { name: 'Close' }).click()
  await expect(delayChip(page)).toHaveText('35 s behind')

  const served = async () => (await fetch(`${site.url}/matches/${id}`)).json()
  const changedAt = Date.now()
  game.setKills({ radiant: 6, dire: 3 })
  game.setNetWorth({ radiant: 49_000, dire: 35_500 })
  game.setBuilding('dire_mid_t1', { alive: false })
  await expect.poll(served).toMatchObject({ games: [{ killsRadiant: 6 }] })
  game.end('radiant')
  match.startDraft()
  await expect.poll(served).toMatchObject({ scoreA: 1, games: [{}, {}] })
  await page.waitForResponse(/\/matches\/.*\/feed/)

  const panel = shownTab(page)
  const nextGame = page.getByRole('radio', { name: 'Game 2' })
  await expect(page.getByText('Series 0–0')).toBeVisible()
  await expect(page.getByLabel('Kills 5 to 3')).toBeVisible()
  await expect(nextGame).toBeHidden()
  await expect(player.bar).toContainText(/A\w+ 5 : 3 C/)
  await openTab(page, 'Log')
  await expect(panel).toContainText('Nothing has happened yet')
  await openTab(page, 'Graphs')
  await expect(panel).toContainText('+4,500')

  await expect(player.bar).not.toContainText('5 : 3', { timeout: 60_000 })
  expect(Date.now() - changedAt).toBeGreaterThanOrEqual(35_000)
  await expect(player.bar).toContainText('ABY 1 – 0 COP')
  await expect(nextGame).toBeChecked()
})

test.describe('while watching', () => {
  test.beforeEach(async ({ page, source, standIn }) => {
    source.addMatch().startGame({ clockSec: 600 })
    await (await standIn(REAL_TIME)).openMatch()
    await playerOf(page).start('Watch', 'midlane_tv')
  })

  test("the cast's clock sets the delay, which the channel keeps", async ({
    page,
  }) => {
    const player = playerOf(page)
    await expect.poll(() => clockSec(page)).toBeGreaterThan(612)
    // The tape then starts after that clock, so its history has to be fetched.
    await page.reload()
    await player.start('Watch', 'midlane_tv')
    await player.press('Sync stats to this cast')
    await expect(async () => {
      await typeClock(page, ' 10.02 ')
      await expect(page.getByRole('dialog')).toBeHidden({ timeout: 2000 })
    }).toPass()
    await expect(page.getByText('Synced')).toBeVisible()
    const synced = await delaySec(page)
    expect(synced).toBeGreaterThan(9)

    await player.button(/5 seconds more/).click()
    await expect(delayChip(page)).toHaveText(`${synced + 5} s behind`)
    await player.choose('Watch', 'roshan_ru')
    await expect(delayChip(page)).toBeHidden()
    await page.reload()
    await player.choose('Listen to', 'midlane_tv')
    await expect(delayChip(page)).toHaveText(`${synced + 5} s behind`)
  })

  test('a clock that is ahead, too old or no clock is said to be', async ({
    page,
  }) => {
    const sheet = page.getByRole('dialog')
    await playerOf(page).press('Sync stats to this cast')
    await typeClock(page, formatClock((await clockSec(page)) + 300))
    await expect(sheet).toContainText(/The cast is .* ahead of the stats/)
    await typeClock(page, '0:30')
    await expect(sheet).toContainText('did not show that clock')
    await typeClock(page, '10:99')
    await expect(sheet).toContainText('Enter minutes and seconds')
    await expect(sheet).toContainText('Stats are live')
  })

  test('the delay grows while the video is paused, and the stats stand still', async ({
    page,
  }) => {
    const player = playerOf(page)
    await player.press('Pause')
    await expect(delayChip(page)).toBeVisible()
    const pausedAtSec = await clockSec(page)
    await expect.poll(() => delaySec(page)).toBeGreaterThan(6)
    expect(await clockSec(page)).toBe(pausedAtSec)

    await player.press('Play')
    await player.expectPlaying()
    const played = await player.video.evaluate(
      (it: HTMLVideoElement) => it.played.length,
    )
    expect(played, 'stretches played, with a skip between them').toBe(1)
    await expect.poll(() => clockSec(page)).toBeGreaterThan(pausedAtSec)
    expect(await delaySec(page)).toBeGreaterThan(6)
  })

  test('paused stats wait for the cast, and can go back to live', async ({
    page,
  }) => {
    const player = playerOf(page)
    await player.press('Sync stats to this cast')
    await player.button('Pause stats until the cast catches up').click()
    await player.expectPlaying()
    await player.button(/^Resume stats · ([3-9]|\d\d) s/).click()
    expect(await delaySec(page)).toBeGreaterThanOrEqual(3)

    await delayChip(page).click()
    await player.button('Back to live stats').click()
    await expect(delayChip(page)).toBeHidden()
  })
})
