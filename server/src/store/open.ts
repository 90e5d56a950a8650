import type { Logger } from 'pino'
import type { Settings } from '../runtime/settings'
import type { Database, Dataset } from './database'
import { openEmbedded, openInMemory } from './embedded'
import { migrate } from './migrate'
import { openServer } from './server'

interface Choice {
  settings: Settings
  dataset: Dataset
  inMemory: boolean
  log: Logger
}

function connect({
  settings,
  dataset,
  inMemory,
  log,
}: Choice): Promise<Database> {
  if (inMemory) return openInMemory()
  return settings.DATABASE_URL
    ? openServer(settings.DATABASE_URL, dataset, log)
    : openEmbedded(settings.DATA_DIR, dataset)
}

/** The database that the settings name, with its tables up to date. */
export async function openDatabase(choice: Choice): Promise<Database> {
  const database = await connect(choice)
  try {
    await migrate(database)
    return database
  } catch (error) {
    await database.close()
    throw error
  }
}
