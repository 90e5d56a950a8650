// Runs the suites one after another, and sums the results from their own reports.
import { spawnSync } from 'node:child_process'
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs'
import { dirname, resolve } from 'node:path'

interface Tally {
  passed: number
  failed: number
  skipped: number
}

interface Suite {
  command: string[]
  tally(report: string): Tally
}

const REPORT = resolve('test-results/report.json')

/** Vitest writes jest's format too. */
function jestTally(report: string): Tally {
  const { numPassedTests, numFailedTests, numTotalTests } = JSON.parse(report)
  const skipped = numTotalTests - numPassedTests - numFailedTests
  return { passed: numPassedTests, failed: numFailedTests, skipped }
}

function playwrightTally(report: string): Tally {
  const { expected, unexpected, flaky, skipped } = JSON.parse(report).stats
  return { passed: expected, failed: unexpected + flaky, skipped }
}

const vitest = (project: string): Suite => ({
  command: [
    'vitest',
    'run',
    `--project=${project}`,
    '--reporter=default',
    '--reporter=json',
    `--outputFile=${REPORT}`,
  ],
  tally: jestTally,
})

const SUITES: Record<string, Suite> = {
  unit: vitest('unit'),
  app: {
    command: [
      'jest',
      '--config=app/jest.config.js',
      '--json',
      `--outputFile=${REPORT}`,
    ],
    tally: jestTally,
  },
  browser: {
    command: ['playwright', 'test', '--reporter=list,json'],
    tally: playwrightTally,
  },
  release: vitest('release'),
}

function run(name: string): Tally {
  const suite = SUITES[name]!
  const [program, ...args] = suite.command
  console.log(`\n== ${name} tests`)
  rmSync(REPORT, { force: true })
  const { status } = spawnSync(program!, args, {
    stdio: 'inherit',
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT },
  })
  const tally = existsSync(REPORT)
    ? suite.tally(readFileSync(REPORT, 'utf8'))
    : { passed: 0, failed: 0, skipped: 0 }
  // A runner can fail outside any test, as when a file does not load.
  return { ...tally, failed: Math.max(tally.failed, status === 0 ? 0 : 1) }
}

const asked = process.argv.slice(2)
const unknown = asked.find((name) => !Object.hasOwn(SUITES, name))
if (unknown) {
  console.error(
    `No suite "${unknown}". There are: ${Object.keys(SUITES).join(', ')}`,
  )
  process.exit(2)
}

mkdirSync(dirname(REPORT), { recursive: true })
const tallies = (asked.length > 0 ? asked : ['unit', 'app', 'browser']).map(run)
const total = (key: keyof Tally): number =>
  tallies.reduce((sum, tally) => sum + tally[key], 0)
const skipped = total('skipped')
const failed = total('failed') + (process.env.CI ? skipped : 0)
if (skipped > 0)
  console.log(
    `\n${skipped} skipped${process.env.CI ? ', which fails in CI' : ''}`,
  )
console.log(`\n${total('passed')} passed, ${failed} failed`)
process.exitCode = failed > 0 ? 1 : 0
