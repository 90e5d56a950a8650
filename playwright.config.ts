import { defineConfig } from '@playwright/test'
import { chromiumOptions } from './e2e/support/chromium'
import { PHONE } from './e2e/support/screens'

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'e2e/support/tsconfig.paths.json',
  outputDir: 'test-results/browser',
  // Each test runs a backend and a browser: two cores' worth.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions,
    viewport: PHONE,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
})
