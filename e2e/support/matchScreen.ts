import type { Page } from '@playwright/test'

export const rows = (page: Page) => page.getByTestId('player-row')

export const clock = (page: Page) => page.getByRole('timer')

/** The tab on show. The others stay in the panel, hidden, and their text must not count. */
export const shownTab = (page: Page) =>
  page.getByRole('tabpanel').locator('> :visible:not(:empty)')

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click()

/** One column of the scoreboard, from the top, as a screen reader hears it. */
export async function figuresOf(page: Page, stat: string) {
  const labels = await rows(page).evaluateAll((all) =>
    all.map((row) => row.getAttribute('aria-label')!),
  )
  return labels.map((label) =>
    Number(new RegExp(`, ${stat} (\\d+)`).exec(label)![1]),
  )
}

/** The paths of the requests that the app makes from now on, files aside. */
export function watchRequests(page: Page) {
  const paths: string[] = []
  page.on('request', (request) => {
    if (request.resourceType() === 'xhr')
      paths.push(new URL(request.url()).pathname)
  })
  return paths
}
