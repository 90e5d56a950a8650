import type { Page } from '@playwright/test'

export const RECENT = { route: '/matches?status=finished' }
export const UPCOMING = { route: '/matches?status=scheduled' }

export const cards = (page: Page, name: RegExp | string = / versus /) =>
  page.getByRole('button', { name })
export const heading = (page: Page, name: RegExp | string) =>
  page.getByRole('heading', { name, exact: true })

/** The addresses that the page asks for from now on. */
export function watchRequests(page: Page, pattern: RegExp) {
  const urls: string[] = []
  page.on('request', (request) => {
    if (pattern.test(request.url())) urls.push(request.url())
  })
  return urls
}
