import type { Locator, Page } from '@playwright/test'
import { testSettings } from '../server/test/support/backend'
import {
  gameInProgress,
  type Progress,
} from '../server/test/support/gameInProgress'
import { expect, test as base } from './support/fixtures'
import {
  clock,
  figuresOf,
  openTab,
  rows,
  shownTab,
  watchRequests,
} from './support/matchScreen'

const SPIRIT_LIQUID_2 = 8944752572

const test = base.extend<{
  openAt(progress: Progress, shown: RegExp): Promise<string>
}>({
  openAt: ({ page, startPlayer, startSite }, use) =>
    use(async (progress, shown) => {
      const player = await startPlayer()
      const settings = { ...testSettings(player.env), SOURCE_POLL_MS: 5000 }
      const site = await startSite(
        settings,
        gameInProgress(player, settings, progress),
      )
      const game = () =>
        site.app.inject(`/games/${progress.game}`).then((reply) => reply.json())
      await expect
        .poll(
          async () =>
            Date.now() - Date.parse((await game()).updatedAt) < 10_000 ||
            (await game()).winner,
          { timeout: 60_000 },
        )
        .toBeTruthy()
      await site.open(`/match/${(await game()).matchId}`)
      await expect(page.getByText(shown).first()).toBeVisible()
      return site.url
    }),
})

async function dragTo(page: Page, share: number) {
  const { x, y, width } = (await page.getByRole('slider').boundingBox())!
  await page.mouse.move(x + width - 20, y + 20)
  await page.mouse.down()
  await page.mouse.move(x + width * share, y + 20, { steps: 4 })
  await page.mouse.up()
}

const secondsOf = (text: string) =>
  text
    .match(/\d+:\d\d/)![0]
    .split(':')
    .reduce((sum, part) => sum * 60 + Number(part), 0)

test('every panel shows the moment that the fan dragged to, from one download', async ({
  page,
  openAt,
}) => {
  const requests = watchRequests(page)
  const url = await openAt({ game: SPIRIT_LIQUID_2, clock: 1500 }, /^25:\d\d$/)
  const downloads = () =>
    requests.filter((path) => path.endsWith('/history')).length
  await page.getByRole('button', { name: 'Pause the stats' }).click()
  await expect(page.getByText('Replay')).toBeVisible()
  expect(downloads()).toBe(0)

  await dragTo(page, 0.3)
  await expect(clock(page)).toHaveText(/^[45]:/)
  await dragTo(page, 0.56)
  await expect(clock(page)).toHaveText(/^1[23]:/)
  expect(downloads()).toBe(1)

  const atSec = secondsOf(await clock(page).innerText())
  const then = await (
    await fetch(`${url}/games/${SPIRIT_LIQUID_2}?at=${atSec}`)
  ).json()
  expect(await figuresOf(page, 'Net worth')).toEqual(
    then.players.map(({ netWorth }) => netWorth),
  )
  await expect(
    page.getByLabel(`Kills ${then.killsRadiant} to ${then.killsDire}`),
  ).toBeVisible()
  await openTab(page, 'Map')
  await expect(page.getByLabel(/, destroyed$/)).toHaveCount(
    then.buildings.filter(({ alive }) => !alive).length,
  )
  await openTab(page, 'Log')
  expect(secondsOf(await page.getByTestId('log-row').first().innerText())).toBe(
    then.log[0].atSec,
  )
  await openTab(page, 'Scoreboard')
  await rows(page).first().click()
  await expect(page.getByTestId('player-detail')).toContainText(
    then.players[0].netWorth.toLocaleString('en-US'),
  )

  await page.getByRole('button', { name: 'Play the stats' }).click()
  await expect
    .poll(async () => secondsOf(await clock(page).innerText()))
    .toBeGreaterThan(atSec)
  await page.getByRole('button', { name: 'Return to live' }).click()
  await expect(clock(page)).toHaveText(/^2[5-9]:/)
})

test('a drag draws no unopened tab, and an opened one keeps its place', async ({
  page,
  openAt,
}) => {
  await openAt({ game: SPIRIT_LIQUID_2, clock: 1500 }, /^25:\d\d$/)
  const hiddenMap = page.getByRole('group', {
    name: 'Map',
    includeHidden: true,
  })
  const filter = page.getByRole('radio', { name: 'Kills' })
  await openTab(page, 'Log')
  await filter.click()
  await openTab(page, 'Scoreboard')
  await expect(hiddenMap).toBeAttached()

  await page.getByRole('slider').hover()
  await page.mouse.down()
  await expect(hiddenMap).not.toBeAttached()
  await page.mouse.up()
  await expect(hiddenMap).toBeAttached()
  await openTab(page, 'Log')
  await expect(filter).toBeChecked()
})

test('keys move the timeline', async ({ page, openAt }) => {
  await openAt({ game: SPIRIT_LIQUID_2, clock: 900 }, /^15:\d\d$/)
  const slider = page.getByRole('slider')
  await slider.press('ArrowLeft')
  await expect(clock(page)).toHaveText(/^14:/)
  await slider.press('Home')
  await expect(slider).toHaveAttribute('aria-valuetext', 'Draft')
  await slider.press('End')
  await expect(clock(page)).toHaveText(/^1[56]:/)
  await expect(page.getByText('Replay')).toBeHidden()
})

test('a tap on a log row jumps to it', async ({ page, openAt }) => {
  await openAt({ game: SPIRIT_LIQUID_2, clock: 900 }, /^15:\d\d$/)
  await openTab(page, 'Log')
  await page.getByRole('radio', { name: 'Buildings' }).click()
  await expect(page.getByTestId('log-row')).toHaveCount(3)
  await page.getByText('Team Spirit lost the top tier 1 tower').click()

  await expect(clock(page)).toHaveText(/^7:(0[7-9]|1[0-2])$/)
  await expect(page.getByTestId('log-row')).toHaveCount(1)
})

test('a missed game replays from its draft, without its result', async ({
  page,
  openAt,
}) => {
  await openAt({ game: SPIRIT_LIQUID_2, clock: 2300 }, /^Between games$/)
  await expect(page.getByText('Series 1–1')).toBeVisible()
  await page.getByRole('button', { name: 'Replay from the draft' }).click()

  await expect(page.getByText('1 – 0')).toBeVisible()
  await expect(page.getByText('Won')).toHaveCount(0)
  await page.getByRole('button', { name: 'Speed 1×' }).click()
  await page.getByRole('button', { name: 'Speed 10×' }).click()
  await expect(
    page.getByLabel(/^Drow Ranger · banned by Team Liquid/),
  ).toBeVisible()
})

test('new log rows wait while the fan reads further down', async ({
  page,
  source,
  standIn,
}) => {
  const game = source.addMatch().startGame()
  await (await standIn()).openMatch()
  await openTab(page, 'Log')
  for (const slot of [0, 1, 2, 3, 4])
    game.setPlayer('dire', slot, { items: [116, 108, 147, 139, 160, 114] })
  await expect(page.getByTestId('log-row').nth(9)).toBeAttached()
  await page.getByTestId('log').hover()
  await page.mouse.wheel(0, 120)
  await expect
    .poll(() => page.getByTestId('log').evaluate((list) => list.scrollTop))
    .toBe(120)
  const reading = (await page.getByTestId('log-row').nth(5).elementHandle())!
  const before = await reading.boundingBox()

  game.setBuilding('dire_top_t1', { alive: false })
  await expect(page.getByRole('button', { name: '1 new' })).toBeVisible()
  expect(await reading.boundingBox()).toEqual(before)
  await page.getByRole('button', { name: '1 new' }).click()
  await expect(page.getByTestId('log-row').first()).toContainText(
    'lost the top tier 1 tower',
  )
})

test.describe('under a finger', () => {
  test.use({ hasTouch: true })

  test('a graph reads out a minute until it lifts, and the timeline follows', async ({
    page,
    openAt,
  }) => {
    await openAt({ game: SPIRIT_LIQUID_2, clock: 590 }, /^(9|10):\d\d$/)
    const devTools = await page.context().newCDPSession(page)
    async function swipe(target: Locator, ...shares: number[]) {
      const { x, y, width, height } = (await target.boundingBox())!
      for (const [step, share] of shares.entries())
        await devTools.send('Input.dispatchTouchEvent', {
          type: step === 0 ? 'touchStart' : 'touchMove',
          touchPoints: [{ x: x + width * share, y: y + height / 2 }],
        })
      return () =>
        devTools.send('Input.dispatchTouchEvent', {
          type: 'touchEnd',
          touchPoints: [],
        })
    }

    await openTab(page, 'Graphs')
    const readOut = shownTab(page).getByText(/^[12]:00$/)
    const lift = await swipe(page.getByLabel(/^Net worth: /), 0.8, 0.5, 0.25)
    await expect(readOut).toBeVisible()
    await lift()
    await expect(readOut).toBeHidden()

    await swipe(page.getByRole('slider'), 0.9, 0.7, 0.5)
    await expect(clock(page)).toHaveText(/^4:/)
  })
})
