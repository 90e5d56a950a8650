import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import { resolve } from 'node:path'

const APP_DIR = resolve(import.meta.dirname, '../../app')
const CLI = createRequire(import.meta.url).resolve('expo/bin/cli')

/** Runs Expo's command line on the app, with no call to Expo's servers. */
export function startExpo(
  args: string[],
  env: NodeJS.ProcessEnv,
): ChildProcess {
  return spawn(process.execPath, [CLI, ...args], {
    cwd: APP_DIR,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  })
}

export async function runExpo(
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<void> {
  const [status] = await once(startExpo(args, { CI: '1', ...env }), 'exit')
  if (status !== 0)
    throw new Error(`expo ${args[0]} ended with status ${status}`)
}
