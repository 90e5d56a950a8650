import { startBackend, type BackendOptions } from '../../src/backend'
import type { Changes } from '../../src/ingest/storage'
import { createLog } from '../../src/runtime/log'
import { openFoundation } from '../../src/foundation/open'
import { parseSettings, type Environment } from '../../src/runtime/settings'
import { ingestStoreOf } from '../../src/store/ingestStore'
import { clientOf } from './client'

/** Settings as an operator would give them: on a free port and with no log. */
export const testSettings = (env: Environment = {}) =>
  parseSettings({ PORT: '0', LOG_LEVEL: 'silent', ...env })

/** Lifts the floor on the poll period. Nothing is sent there, as a test names its own source. */
export const FAST_POLLS = {
  SOURCE_POLL_MS: '50',
  STEAM_API_URL: 'http://127.0.0.1:0',
}

/** A whole backend in this process: in memory, unless `env` names a DATA_DIR or DATABASE_URL. */
export async function startTestBackend({
  env = {},
  ...options
}: Partial<BackendOptions> & { env?: Environment } = {}) {
  const backend = await startBackend({
    settings: testSettings({ ...FAST_POLLS, ...env }),
    inMemory: !env.DATA_DIR && !env.DATABASE_URL,
    ...options,
  })
  return { ...backend, ...clientOf(backend.url) }
}

/** A Context on an in-memory database, or on `env.DATABASE_URL`. Nothing runs by itself. */
export async function openTestContext<Notes = unknown>({
  env = {} as Environment,
  isDemo = false,
} = {}) {
  const settings = testSettings(env)
  const foundation = await openFoundation({
    settings,
    isDemo,
    inMemory: !env.DATA_DIR && !env.DATABASE_URL,
    log: createLog(settings),
  })
  return {
    ...foundation,
    ingestStore: ingestStoreOf<Notes>(foundation.store),
    commit: (changes: Partial<Changes<Notes>>) =>
      foundation.store.commit({
        teams: [],
        leagues: [],
        matches: [],
        removedMatchIds: [],
        ...changes,
      }),
    close: () => foundation.database.close(),
  }
}
