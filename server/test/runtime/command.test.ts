import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { MatchPage } from '@lmt/core/api/matches'
import { expect, it, onTestFinished, vi } from 'vitest'
import { version } from '../../../package.json'
import { FAST_POLLS, startTestBackend } from '../support/backend'
import { spawnBackend, startBackendProcess } from '../support/backendProcess'
import { freePort } from '../support/freePort'
import { until } from '../support/until'

// Each start compiles the server anew.
vi.setConfig({ testTimeout: 180_000 })

async function run(options: Parameters<typeof spawnBackend>[0]) {
  const { exited, output } = spawnBackend(options)
  return { code: await exited, ...output }
}

async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'lmt-command-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  return folder
}

const refusal = (line: RegExp) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(line),
})

it('prints its version and its help, and refuses other arguments', async () => {
  expect(await run({ args: ['--version'] })).toEqual({
    code: 0,
    stdout: `${version}\n`,
    stderr: '',
  })
  expect((await run({ args: ['--help'] })).stdout).toContain('STEAM_API_KEY')
  expect(await run({ args: ['--port'] })).toEqual(refusal(/^.*--port.*\n$/))
})

it('stops with one line for a wrong setting in .env', async () => {
  const cwd = await newFolder()
  await writeFile(join(cwd, '.env'), 'PORT=eighty')
  expect(await run({ cwd })).toEqual(refusal(/^PORT must be .*\n$/))
})

it('names the setting when a place cannot be used', async () => {
  const folder = await newFolder()
  await writeFile(join(folder, 'file'), '')
  const start = (env: Record<string, string>) => startTestBackend({ env })
  await expect(start({ DATA_DIR: join(folder, 'file') })).rejects.toThrow(
    /^DATA_DIR .* cannot be opened/,
  )
  const DATABASE_URL = `postgres://me:hunter2@127.0.0.1:${await freePort()}/db`
  await expect(start({ DATABASE_URL })).rejects.toThrow(
    /^DATABASE_URL cannot be used: (?!.*hunter2)/,
  )

  const first = await start({
    STEAM_API_KEY: 'key',
    DOTA_WEB_API_URL: FAST_POLLS.STEAM_API_URL,
  })
  onTestFinished(first.stop)
  await expect(start({ PORT: new URL(first.url).port })).rejects.toThrow(
    /^PORT \d+ is already in use/,
  )
})

it('plays the demo, holds its folder against a second backend, and stops cleanly', async () => {
  const cwd = await newFolder()
  // What a kill during the first start leaves behind.
  await mkdir(join(cwd, 'data/demo.new/base'), { recursive: true })
  const backend = await startBackendProcess({ cwd })
  onTestFinished(async () => void (await backend.kill()))
  await until(
    async () => (await backend.json<MatchPage>('/live')).matches.length,
  )
  expect(await backend.json('/health')).toMatchObject({
    status: 'ok',
    isDemo: true,
    isLeader: true,
  })
  expect(await (await backend.get('/metrics')).text()).toMatch(
    /^matches_in_memory\{status="live"\} [1-9]/m,
  )

  expect(await run({ cwd, env: { PORT: '0' } })).toEqual(
    refusal(/^DATA_DIR .* is in use by another backend\n$/),
  )
  expect(await backend.kill('SIGTERM')).toBe(0)
  expect(backend.output.stderr).toBe('')
  expect(await readdir(join(cwd, 'data'))).toContain('demo')
})
