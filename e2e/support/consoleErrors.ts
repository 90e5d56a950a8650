import type { BrowserContext } from '@playwright/test'

/** Collects what every page of a context logs as an error or fails to catch. */
export function watchErrors(context: BrowserContext) {
  const errors: string[] = []
  const allowed: RegExp[] = []
  context.on('weberror', (thrown) => errors.push(String(thrown.error().stack)))
  context.on('console', (message) => {
    if (message.type() === 'error')
      errors.push(`${message.text()} (${message.location().url})`)
  })
  return {
    allow: (pattern: RegExp) => void allowed.push(pattern),
    unexpected: () =>
      errors.filter((error) => !allowed.some((pattern) => pattern.test(error))),
  }
}
