// Expo's command line, run on the app with no call to Expo's servers.
import { execFile, spawn, type ChildProcess } from 'node:child_process'
import { createRequire } from 'node:module'
import { promisify } from 'node:util'
import { packagePath } from '../../server/src/paths'

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli')

type Env = NodeJS.ProcessEnv

const inApp = (env: Env): { cwd: string; env: Env } => ({
  cwd: packagePath('app'),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
})

/** Hands it the terminal. */
export function startExpo(args: string[], env: Env): ChildProcess {
  return spawn(process.execPath, [CLI, ...args], {
    ...inApp(env),
    stdio: 'inherit',
  })
}

/** Quiet, unless it fails: the error then holds its output. */
export async function runExpo(args: string[], env: Env = {}): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [CLI, ...args],
    inApp({ CI: '1', ...env }),
  )
}
