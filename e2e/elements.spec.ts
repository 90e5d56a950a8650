// What the web draws with its own elements: keys and motion.
import type { Page } from '@playwright/test'
import { expect, test } from './support/fixtures'
import { rows } from './support/matchScreen'

/** Sorts by net worth, and counts the slides that began. */
async function slidesOfSort(page: Page) {
  await expect(rows(page)).toHaveCount(10)
  const slides = await page.evaluateHandle(() => {
    const seen = { total: 0 }
    addEventListener('transitionrun', () => seen.total++)
    return seen
  })
  const first = await rows(page).first().getAttribute('aria-label')
  await page.getByRole('button', { name: /^Net worth/ }).click()
  await expect(rows(page).first()).not.toHaveAccessibleName(first!)
  return (await slides.jsonValue()).total
}

test('rows slide to their ranks, unless the fan wants less motion', async ({
  page,
  source,
  standIn,
}) => {
  source
    .addMatch()
    .startGame({ clock: 'held' })
    .setPlayer('radiant', 2, { netWorth: 9000 })
  await (await standIn()).openMatch()
  // The rows first stretch from their least height, with no slide.
  const place = rows(page).first().locator('..')
  await expect(place).not.toHaveCSS('height', '46px')
  await expect(place).toHaveCSS('transition-duration', '0.3s')
  expect(await slidesOfSort(page)).toBeGreaterThan(0)

  await page.emulateMedia({ reducedMotion: 'reduce' })
  expect(await slidesOfSort(page)).toBe(0)
})

test('a keyboard opens tabs and players', async ({ page, source, standIn }) => {
  source.addMatch().startGame()
  await (await standIn()).openMatch()
  await rows(page).first().press('Enter')
  await expect(page.getByTestId('player-detail')).toBeVisible()
  await page.getByRole('button', { name: 'Close' }).press('Space')
  await page.getByRole('tab', { name: 'Log' }).press('Enter')
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Log')
})
