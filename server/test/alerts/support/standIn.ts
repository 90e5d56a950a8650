import { onTestFinished, vi } from 'vitest'
import type { Environment } from '../../../src/runtime/settings'
import { createScriptedSource } from '../../../src/sources/scripted'
import { startTestBackend } from '../../support/backend'
import { startPushRelay } from '../../support/pushRelay'

export const eventually = <T>(check: () => T | Promise<T>) =>
  vi.waitFor(check, { timeout: 45_000 })

/** A backend with a relay, and a scheduled match of teams 1001 and 1002 in league 101. All stop with the test. */
export async function startStandIn(database: Environment = {}) {
  const source = createScriptedSource()
  const match = source.addMatch()
  const relay = await startPushRelay()
  const env = { ...database, PUSH_WEBHOOK_URL: relay.url }
  async function addBackend() {
    const backend = await startTestBackend({ source, env })
    onTestFinished(backend.stop)
    return backend
  }
  onTestFinished(relay.stop)
  const backend = await addBackend()
  await eventually(() => backend.json('/teams/1002'))
  return { source, match, relay, env, backend, addBackend }
}
