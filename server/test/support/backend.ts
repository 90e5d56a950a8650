import type { Changes } from '../../src/ingest/store'
import { createLog } from '../../src/runtime/log'
import { openContext } from '../../src/runtime/openContext'
import { parseSettings, type Environment } from '../../src/runtime/settings'
import { ingestStoreOf } from '../../src/store/ingestStore'

/** Settings as an operator would give them, on a free port and with no log. */
export const testSettings = (env: Environment = {}) =>
  parseSettings({ PORT: '0', LOG_LEVEL: 'silent', ...env })

/** A Context on an in-memory database, or on `env.DATABASE_URL`. Nothing runs by itself. */
export async function openTestContext<Notes = unknown>({
  env = {} as Environment,
  isDemo = false,
} = {}) {
  const settings = testSettings(env)
  const foundation = await openContext({
    settings,
    isDemo,
    inMemory: !settings.DATABASE_URL,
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
