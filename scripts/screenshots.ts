// Retakes the README's pictures from the built app, on the demo.
import { mkdir } from 'node:fs/promises'
import { setTimeout as sleep } from 'node:timers/promises'
import { chromium, type Page } from '@playwright/test'
import sharp from 'sharp'
import { chromiumOptions } from '../e2e/support/chromium'
import { PHONE, TABLET_LANDSCAPE } from '../e2e/support/screens'
import { startBackend } from '../server/src/backend'
import { testSettings } from '../server/test/support/backend'

const FOLDER = 'docs/images'
const SCALE = 1.5
const GAP = 24
const SETTLE_MS = 2500
const MID_GAME_SEC = 1500

const backend = await startBackend({
  settings: { ...testSettings(), SOURCE_POLL_MS: 5000 },
  inMemory: true,
})
const browser = await chromium.launch(chromiumOptions)

async function midGameMatchId(): Promise<string> {
  for (;;) {
    const match = backend.context.onAir
      .series(Date.now())
      .find(
        ({ league, games }) =>
          league.isFeatured &&
          games.some(
            (game) =>
              game.status === 'live' &&
              game.clockSec > MID_GAME_SEC &&
              Date.now() - game.updatedAt < 10_000,
          ),
      )
    if (match) return match.id
    await sleep(SETTLE_MS)
  }
}

const url = `${backend.url}/match/${await midGameMatchId()}`

async function open(viewport: typeof PHONE): Promise<Page> {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: SCALE,
    reducedMotion: 'reduce',
  })
  await page.goto(url)
  await page.getByRole('button', { name: /^Net worth/ }).click()
  return page
}

async function shoot(page: Page, tab: string): Promise<Buffer> {
  await page.getByRole('tab', { name: tab }).click()
  await sleep(SETTLE_MS)
  return page.screenshot()
}

const phone = await open(PHONE)
const shots = [
  await shoot(phone, 'Scoreboard'),
  await shoot(phone, 'Map'),
  await shoot(phone, 'Log'),
]
await shoot(phone, 'Streams')
await phone
  .getByRole('button', { name: /^Watch/ })
  .first()
  .click()
shots.push(await shoot(phone, 'Graphs'))

await mkdir(FOLDER, { recursive: true })
await sharp(shots, {
  join: { across: shots.length, shim: GAP, background: '#3a3a3a' },
})
  .png({ palette: true })
  .toFile(`${FOLDER}/phone.png`)
await sharp(await shoot(await open(TABLET_LANDSCAPE), 'Scoreboard'))
  .png({ palette: true })
  .toFile(`${FOLDER}/tablet.png`)
await browser.close()
await backend.stop()
