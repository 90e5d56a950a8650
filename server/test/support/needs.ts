import { describe, it } from 'vitest'
import { findProgram } from './programs'

/**
 * A `describe` for tests that need things from outside the repository, given as name -> is it here.
 * When one is missing the tests are skipped with its name, and in CI they fail.
 */
export function describeWith(needs: Record<string, unknown>) {
  const missing = Object.keys(needs).filter((name) => !needs[name])
  return (name: string, tests: () => void) => {
    if (missing.length === 0) return describe(name, tests)
    const reason = `needs ${missing.join(' and ')}`
    it(name, ({ skip }) => {
      if (process.env.CI) throw new Error(`This test ${reason}`)
      process.stderr.write(`Skipped "${name}": it ${reason}\n`)
      skip(reason)
    })
  }
}

export const describeWithPrograms = (...names: string[]) =>
  describeWith(
    Object.fromEntries(names.map((name) => [name, findProgram(name)])),
  )
