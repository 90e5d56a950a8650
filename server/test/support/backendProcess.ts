import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { packagePath } from '../../src/paths'
import type { Environment } from '../../src/runtime/settings'
import { clientOf } from './client'
import { tether } from './tether'

const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href
const FROM_SOURCE = ['--import', TSX, packagePath('server/src/main.ts')]
export const BUILT = [packagePath('dist/server/main.js')]

interface Options {
  /** All that it gets: nothing of the test's own environment leaks in. */
  env?: Environment
  /** Where it looks for `.env`. By default a new empty folder, removed when it ends. */
  cwd?: string
  program?: string[]
  args?: string[]
}

/** Runs the command in a process of its own. */
export function spawnBackend({
  env,
  cwd,
  program = FROM_SOURCE,
  args = [],
}: Options = {}) {
  const folder = cwd ?? mkdtempSync(join(tmpdir(), 'lmt-backend-'))
  const child = spawn(process.execPath, [...program, ...args], {
    cwd: folder,
    env: { PATH: process.env.PATH, ...env },
  })
  tether(child, 'SIGKILL')
  const output = { stdout: '', stderr: '' }
  child.stdout.on('data', (chunk) => (output.stdout += chunk))
  child.stderr.on('data', (chunk) => (output.stderr += chunk))
  const exited = once(child, 'close').then(([code]) => {
    if (!cwd) rmSync(folder, { recursive: true })
    return code as number | null
  })
  /** Resolves with the exit code. */
  function kill(signal: NodeJS.Signals = 'SIGKILL') {
    child.kill(signal)
    return exited
  }
  return { child, output, exited, kill }
}

/** A backend on a free port that can be killed. Resolves once it has printed its address. */
export async function startBackendProcess(options: Options = {}) {
  const env = { PORT: '0', ...options.env }
  const backend = spawnBackend({ ...options, env })
  const url = await new Promise<string>((resolve, reject) => {
    backend.child.stdout.on('data', () => {
      const address = /is at (\S+)\s/.exec(backend.output.stdout)?.[1]
      if (address) resolve(address)
    })
    void backend.exited.then(() => reject(new Error(backend.output.stderr)))
  })
  return { ...backend, url, ...clientOf(url) }
}
