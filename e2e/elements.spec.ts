// What the web draws with its own elements: keys, motion and glyphs.
import { readFile } from 'node:fs/promises'
import { icons } from '@iconify-json/game-icons'
import type { Page } from '@playwright/test'
import { expect, test } from './support/fixtures'
import { rows } from './support/matchScreen'

/** Sorts by net worth, and counts the slides that began. */
async function slidesOfSort(page: Page) {
  await expect(rows(page)).toHaveCount(10)
  const slides = await page.evaluateHandle(() => {
    const seen = { total: 0 }
    addEventListener('transitionrun', () => seen.total++, true)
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

test('every letter of the glyph font is its drawing', async ({
  page,
  standIn,
}) => {
  await (await standIn()).open()
  const source = await readFile('app/src/generated/glyphs.ts', 'utf8')
  const codes: Record<string, number> = JSON.parse(/\{.*\}/.exec(source)![0])
  const glyphs = Object.entries(codes).map(([name, code]) => ({
    name,
    code,
    path: / d="([^"]+)"/.exec(icons.icons[name]!.body)![1],
  }))
  await page.waitForFunction(() =>
    [...document.fonts].some(
      ({ family, status }) => family.includes('glyphs') && status === 'loaded',
    ),
  )
  const unlike = await page.evaluate(
    (all) =>
      all.filter(({ code, path }) => {
        const pen = new OffscreenCanvas(576, 576).getContext('2d')!
        pen.font = '576px glyphs'
        pen.fillText(String.fromCodePoint(code), 0, 576)
        pen.globalCompositeOperation = 'xor'
        pen.translate(32, 32)
        pen.fill(new Path2D(path))
        const { data } = pen.getImageData(0, 0, 576, 576)
        // What only one of the two covers: a hundredth of the square at most.
        return data.filter((alpha) => alpha > 200).length > 576 ** 2 / 100
      }),
    glyphs,
  )
  expect(glyphs.length).toBeGreaterThan(100)
  expect(unlike.map(({ name }) => name)).toEqual([])
})
