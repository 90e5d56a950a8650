import type { Page } from '@playwright/test'

/** The files that a page has downloaded, with their headers. API calls and revalidations are left out. */
export async function downloadsOf(page: Page) {
  await page.waitForLoadState('networkidle')
  const files = await page.evaluate(() =>
    performance
      .getEntries()
      .filter((entry) => entry instanceof PerformanceResourceTiming)
      .filter(
        ({ initiatorType }) =>
          !['fetch', 'xmlhttprequest'].includes(initiatorType),
      )
      .filter((entry) => entry.toJSON().deliveryType !== 'cache')
      .map(({ name, transferSize }) => ({ name, transferSize })),
  )
  return {
    names: files.map(({ name }) => name),
    bytes: files.reduce((sum, file) => sum + file.transferSize, 0),
  }
}
