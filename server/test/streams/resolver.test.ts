import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, afterEach, expect, test, vi } from 'vitest'
import { packagePath } from '../../src/paths'
import {
  createResolver,
  MOST_PROCESSES,
} from '../../src/streams/relay/resolver'

const folder = mkdtempSync(join(tmpdir(), 'resolver '))
afterAll(() => rmSync(folder, { recursive: true }))
afterEach(() => vi.unstubAllEnvs())

let programs = 0
function program(script) {
  const path = join(folder, `program${programs++}`)
  writeFileSync(path, `#!/bin/sh\n${script}\n`, { mode: 0o755 })
  return path
}

test('the URL is read from among other output, and our secrets are kept back', async () => {
  vi.stubEnv('STEAM_API_KEY', 'hush')
  const resolve = createResolver(
    program('printf "note\\r\\n http://media.test/$1/$#$STEAM_API_KEY \\r\\n"'),
  )
  expect(await resolve('cast')).toBe('http://media.test/cast/1')
})

test.each([
  ['echo http://media.test/secret >&2; exit 3', 'exited with code 3'],
  ['echo /a/local/file', 'printed no http(s) URL'],
])('%j fails with its cause alone', async (script, cause) => {
  await expect(createResolver(program(script))('cast')).rejects.toMatchObject({
    status: 502,
    message: `MEDIA_RESOLVER ${cause}`,
  })
})

test('a missing program and one that hangs are named as such', async () => {
  await expect(createResolver(join(folder, 'none'))('cast')).rejects.toThrow(
    'could not be run (ENOENT)',
  )
  await expect(
    createResolver(program('exec sleep 60'), 100)('cast'),
  ).rejects.toThrow('timed out')
})

test('only a few processes run at once', async () => {
  const log = join(folder, 'log')
  const resolve = createResolver(
    program(
      `echo 1 >> "${log}"; sleep 0.1; echo -1 >> "${log}"; echo http://media.test`,
    ),
  )
  await Promise.all(Array.from({ length: 12 }, (_, n) => resolve(`c${n}`)))
  let running = 0
  const counts = readFileSync(log, 'utf8')
    .split('\n')
    .map((step) => (running += Number(step)))
  expect(Math.max(...counts)).toBeLessThanOrEqual(MOST_PROCESSES)
})

test('the example reads a file as people save it', async () => {
  const file = join(folder, 'channels.json')
  writeFileSync(file, '\uFEFF{\r\n " My_Cast": "http://media.test/a"\r\n}\r\n')
  vi.stubEnv('CHANNELS_FILE', file)
  const resolve = createResolver(packagePath('examples/resolver.mjs'))
  expect(await resolve('my_cast')).toBe('http://media.test/a')
  await expect(resolve('constructor')).rejects.toThrow('exited with code 1')
})
