import type { Logger } from 'pino'
import { Registry } from 'prom-client'
import { seriesOnAir, viewOf } from '../store/board'
import type { Database } from '../store/database'
import { openDatabase } from '../store/open'
import { Store } from '../store/store'
import type { Context, OnAir } from '../runtime/context'
import { HealthRecord } from '../runtime/health'
import type { Settings } from '../runtime/settings'

interface Options {
  settings: Settings
  isDemo: boolean
  inMemory: boolean
  log: Logger
}

/** The features' context, and the parts behind it that only the backend itself uses. */
export interface Foundation {
  context: Context
  database: Database
  store: Store
  health: HealthRecord
}

const onAirOf = (store: Store): OnAir => ({
  series: (endedAfter) => seriesOnAir(store.board, endedAfter),
  featured: () => store.board.featured,
  view: (series) => viewOf(store.board, series),
  casts: () => store.board.casts,
  saveCasts: (casts) => store.saveCasts(casts),
})

export async function openFoundation({
  settings,
  isDemo,
  inMemory,
  log,
}: Options): Promise<Foundation> {
  const dataset = isDemo ? 'demo' : 'real'
  const database = await openDatabase({ settings, dataset, inMemory, log })
  const store = new Store(database, settings.FEATURED_LEAGUE_ID)
  const health = new HealthRecord()
  const context: Context = {
    settings,
    isDemo,
    db: database.db as unknown as Context['db'],
    onAir: onAirOf(store),
    health,
    log,
    metrics: new Registry(),
  }
  return { context, database, store, health }
}
